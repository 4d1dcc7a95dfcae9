import type { Lexicon } from '../languages/lexicon.ts';
import type { Span } from '../notation/amounts.ts';
import type { Reading } from '../notation/read.ts';
import { isSign, type Token } from '../notation/token.ts';
import {
  CLAUSE_ENDS,
  contentOf,
  holdsWord,
  isContent,
  mentions,
  SENTENCE_ENDS,
  spanAround,
} from '../notation/words.ts';
import { remember } from '../remember.ts';

const CUE_REACH = 4;

/** The sentence of a question that does the asking. */
export const askingPart = remember(({ tokens, lexicon }: Reading) => {
  const mark = tokens.findLastIndex((token) => isSign(token, '?'));
  const last = mark < 0 ? tokens.findLastIndex((token) => !isSign(token, SENTENCE_ENDS)) : mark - 1;
  const { start, end } = spanAround(tokens, { start: last, end: last }, SENTENCE_ENDS);
  const sentence = tokens.slice(start, end);
  const from = sentence.findIndex((token) => lexicon.hasRole(token, 'interrogative'));
  return { tokens: sentence.slice(Math.max(0, from)), lexicon };
});

/** "Is it prime or composite?" offers both and tells neither. */
function isAlternative({ tokens, lexicon }: Reading, { start, end }: Span): boolean {
  const near = [...tokens.slice(Math.max(0, start - 2), start), ...tokens.slice(end, end + 2)];
  const isListed = lexicon.hasRole(tokens[end], 'and') && tokens[end + 1]?.kind === 'number';
  return isListed || near.some((token) => lexicon.hasRole(token, 'or'));
}

/** "Nearly! 4." */
function standsAlone({ tokens, lexicon }: Reading, span: Span): boolean {
  const { start, end } = spanAround(tokens, span, CLAUSE_ENDS);
  const beside = [...tokens.slice(start, span.start), ...tokens.slice(span.end, end)].filter(
    (token) => !isSign(token, '"«»“”„()')
  );
  const isInList = isSign(tokens[start - 1], ',') && isSign(tokens[end], ',');
  return (
    !isInList &&
    beside.length <= 1 &&
    !beside.some((word) => isContent(word, lexicon) || lexicon.hasRole(word, 'and'))
  );
}

/** A mention's clause, as the words on either side of it. */
type Clause = {
  before: Token[];
  after: Token[];
  lexicon: Lexicon;
  namesWhatIsAsked: (words: Token[]) => boolean;
};

/** "The answer is 4", "you get 4", and with German word order "also ist x 4". */
function isIntroduced({ before, after, lexicon, namesWhatIsAsked }: Clause): boolean {
  const { hasRole } = lexicon;
  const isEmpty = (tokens: Token[]) => contentOf({ tokens, lexicon }).length === 0;
  const isInverted = before.at(-1)?.kind === 'symbol' && hasRole(before.at(-2), 'is', 'auxiliary');
  const cueAt = isInverted
    ? before.length - 1
    : before.findLastIndex(
        (word) => hasRole(word, 'is', 'yields', 'answer') || isSign(word, '=:—-→')
      );
  const [subject, cue] = [before.slice(0, cueAt), before[cueAt]];
  const gap = before.slice(cueAt + 1).filter((word) => !hasRole(word, 'scaffold'));
  if (!cue || gap.length >= CUE_REACH || !isEmpty(gap)) return false;
  if (subject.some((word) => hasRole(word, 'interrogative'))) return false;

  const needsNoSubject = isInverted || hasRole(cue, 'yields', 'answer') || isSign(cue, '=');
  return needsNoSubject || namesWhatIsAsked(subject) || isEmpty([...before, ...after]);
}

/** "4 is the answer", "5 is greater" */
function isConfirmed({ before, after, lexicon, namesWhatIsAsked }: Clause): boolean {
  const verbAt = after.findIndex(
    (word) => lexicon.hasRole(word, 'is', 'answer', 'auxiliary') || isSign(word, '<>—')
  );
  if (
    verbAt < 0 ||
    verbAt > 2 ||
    contentOf({ tokens: after.slice(0, verbAt), lexicon }).length > 1
  ) {
    return false;
  }
  if (before.some((word) => lexicon.hasRole(word, 'interrogative'))) return false;
  return (
    isSign(after[verbAt], '<>') || namesWhatIsAsked(after.slice(verbAt, verbAt + CUE_REACH + 1))
  );
}

/** Whether the words before or after a span call it the result. */
export function isCalledResult(reply: Reading, span: Span, question: Reading): boolean {
  if (isAlternative(reply, span)) return false;
  const { tokens, lexicon } = reply;

  const namesWhatIsAsked = (words: Token[]) => {
    if (words.some((word) => lexicon.hasRole(word, 'answer', 'option'))) return true;
    // "39 is composite" answers the question, while "39 is 3" only relates two of its numbers.
    const content = contentOf({ tokens: words, lexicon });
    const names = content.filter(
      ({ kind }) => kind !== 'number' || tokens[span.start]?.kind === 'word'
    );
    // Where the question offers alternatives, any short "that one is true" picks one.
    if (content.length === 1 && names.length === 1 && mentions(question, 'or')) return true;
    return names.some((word) => holdsWord(askingPart(question), word));
  };

  const { start, end } = spanAround(tokens, span, CLAUSE_ENDS);
  const [before, after] = [tokens.slice(start, span.start), tokens.slice(span.end, end)];
  const clause = { before, after, lexicon, namesWhatIsAsked };
  return isIntroduced(clause) || isConfirmed(clause);
}

/** Whether a reply presents a span as the result, rather than just mentioning it. */
export function isStatedAsResult(reply: Reading, span: Span, question: Reading): boolean {
  return standsAlone(reply, span) || isCalledResult(reply, span, question);
}
