import type { Span } from '../notation/amounts.ts';
import type { Reading } from '../notation/read.ts';
import { isSign, type Token } from '../notation/token.ts';
import {
  CLAUSE_ENDS,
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

/** Whether the words before or after a span call it the result. */
export function isCalledResult(reply: Reading, span: Span, question: Reading): boolean {
  if (isAlternative(reply, span)) return false;
  const { tokens, lexicon } = reply;
  const { hasRole } = lexicon;
  const clause = spanAround(tokens, span, CLAUSE_ENDS);
  const before = tokens.slice(clause.start, span.start);
  const after = tokens.slice(span.end, clause.end);
  const content = (words: Token[]) => words.filter((word) => isContent(word, lexicon));
  const asked = askingPart(question);
  // Where the question offers alternatives, any short "that is true" picks one.
  const isEitherOr = mentions(question, 'or');
  const namesWhatIsAsked = (words: Token[]) =>
    (isEitherOr &&
      content(words).length === 1 &&
      content(words).every(({ kind }) => kind !== 'number')) ||
    words.some((word) => hasRole(word, 'answer', 'option')) ||
    content(words).some(
      (word) =>
        (word.kind !== 'number' || tokens[span.start]?.kind === 'word') && holdsWord(asked, word)
    );

  // German moves the verb away: "also ist x 4", "dann muss x vier sein".
  if (
    before.at(-1)?.kind === 'symbol' &&
    hasRole(before.at(-2), 'is', 'auxiliary') &&
    !before.some((word) => hasRole(word, 'interrogative'))
  )
    return true;

  // "The answer is 4", "you get 4"
  const isCue = (word: Token) => hasRole(word, 'is', 'yields', 'answer') || isSign(word, '=:—-→');
  const cueAt = before.findLastIndex(isCue);
  const gap = before.slice(cueAt + 1).filter((word) => !hasRole(word, 'scaffold'));
  if (cueAt >= 0 && gap.length < CUE_REACH && content(gap).length === 0) {
    const subject = before.slice(0, cueAt);
    const isAsking = subject.some((word) => hasRole(word, 'interrogative'));
    if (!isAsking && (hasRole(before[cueAt], 'yields', 'answer') || isSign(before[cueAt], '=')))
      return true;
    if (!isAsking && (namesWhatIsAsked(subject) || content([...before, ...after]).length === 0))
      return true;
  }

  // "4 is the answer", "5 is greater"
  const verbAt = after.findIndex(
    (word) => hasRole(word, 'is', 'answer', 'auxiliary') || isSign(word, '<>—')
  );
  if (verbAt < 0 || verbAt > 2 || content(after.slice(0, verbAt)).length > 1) return false;
  if (before.some((word) => hasRole(word, 'interrogative'))) return false;
  return (
    namesWhatIsAsked(after.slice(verbAt, verbAt + CUE_REACH + 1)) || isSign(after[verbAt], '<>')
  );
}

/** Whether a reply presents a span as the result, rather than just mentioning it. */
export function isStatedAsResult(reply: Reading, span: Span, question: Reading): boolean {
  return standsAlone(reply, span) || isCalledResult(reply, span, question);
}
