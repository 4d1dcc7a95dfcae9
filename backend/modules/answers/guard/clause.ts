import type { Lexicon } from '../languages/lexicon.ts';
import type { Span } from '../notation/amounts.ts';
import type { Reading } from '../notation/read.ts';
import { isSign, type Token } from '../notation/token.ts';
import { CLAUSE_ENDS, SENTENCE_ENDS, spanAround } from '../notation/words.ts';
import { remember } from '../remember.ts';

/** The clause in which a reply mentions the answer, as the words on either side of the mention. */
export type Clause = {
  before: Token[];
  after: Token[];
  lexicon: Lexicon;
  question: Reading;
  /** The mention's first word. Maths has none. */
  word: Token | undefined;
  /** Whether its sentence ends in a question mark. */
  isAsked: boolean;
  /** Whether it follows a "what" or "which", other than that of ", which makes it 4". */
  isInquiry: boolean;
};

/** The sentence of a question that does the asking. */
export const askingPart = remember(({ tokens, lexicon }: Reading) => {
  const mark = tokens.findLastIndex((token) => isSign(token, '?'));
  const last = mark < 0 ? tokens.findLastIndex((token) => !isSign(token, SENTENCE_ENDS)) : mark - 1;
  const { start, end } = spanAround(tokens, { start: last, end: last }, SENTENCE_ENDS);
  const sentence = tokens.slice(start, end);
  const from = sentence.findIndex((token) => lexicon.hasRole(token, 'interrogative'));
  return { tokens: sentence.slice(Math.max(0, from)), lexicon };
});

export function endsInQuestionMark({ tokens }: Reading, span: Span): boolean {
  return isSign(tokens[spanAround(tokens, span, SENTENCE_ENDS).end], '?');
}

export function clauseAround(reply: Reading, span: Span, question: Reading): Clause {
  const { tokens, lexicon } = reply;
  const { start, end } = spanAround(tokens, span, CLAUSE_ENDS);
  // The x of 3x is left out, as it does not name the unknown.
  const words = (from: number, to: number) =>
    tokens
      .slice(from, to)
      .filter(
        ({ kind, glued }, at) =>
          kind !== 'symbol' || !glued || tokens[from + at - 1]?.kind !== 'number'
      );
  const before = words(start, span.start);
  const isAsked = endsInQuestionMark(reply, span);
  const isAside = isSign(tokens[start - 1], ',') && !isAsked;
  return {
    before,
    after: words(span.end, end),
    lexicon,
    question,
    word: tokens[span.start]?.kind === 'word' ? tokens[span.start] : undefined,
    isAsked,
    isInquiry: before.slice(isAside ? 1 : 0).some((word) => lexicon.hasRole(word, 'interrogative')),
  };
}
