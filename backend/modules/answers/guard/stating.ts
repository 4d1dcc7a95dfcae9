import type { Span } from '../notation/amounts.ts';
import type { Reading } from '../notation/read.ts';
import { isSign, type Token } from '../notation/token.ts';
import { CLAUSE_ENDS, holdsWord, isContent, SENTENCE_ENDS, spanAround } from '../notation/words.ts';

const CUE_REACH = 4;

/** The sentence of a question that does the asking. */
export function askingPart({ tokens, lexicon }: Reading): Pick<Reading, 'tokens' | 'lexicon'> {
  const mark = tokens.findLastIndex((token) => isSign(token, '?'));
  const last = mark < 0 ? tokens.findLastIndex((token) => !isSign(token, SENTENCE_ENDS)) : mark - 1;
  const { start, end } = spanAround(tokens, { start: last, end: last }, SENTENCE_ENDS);
  const sentence = tokens.slice(start, end);
  const from = sentence.findIndex((token) => lexicon.hasRole(token, 'interrogative'));
  return { tokens: sentence.slice(Math.max(0, from)), lexicon };
}

/** "Is it prime or composite?" offers both and tells neither. */
export function isAlternative({ tokens, lexicon }: Reading, { start, end }: Span): boolean {
  const near = [...tokens.slice(Math.max(0, start - 2), start), ...tokens.slice(end, end + 2)];
  return near.some((token) => lexicon.hasRole(token, 'or'));
}

/** Whether a reply presents these tokens as the result, rather than just mentioning them. */
export function isStatedAsResult(reply: Reading, span: Span, question: Reading): boolean {
  if (isAlternative(reply, span)) return false;
  const { tokens, lexicon } = reply;
  const { hasRole } = lexicon;
  const clause = spanAround(tokens, span, CLAUSE_ENDS);
  const before = tokens.slice(clause.start, span.start);
  const after = tokens.slice(span.end, clause.end);
  const content = (words: Token[]) => words.filter((word) => isContent(word, lexicon));
  const asked = askingPart(question);
  const namesWhatIsAsked = (words: Token[]) =>
    words.some((word) => hasRole(word, 'answer', 'option')) ||
    content(words).some((word) => word.kind !== 'number' && holdsWord(asked, word));

  // "Nearly! 4."
  const standsAlone = content([...before, ...after]).length === 0;
  const isInList = isSign(tokens[clause.start - 1], ',') && isSign(tokens[clause.end], ',');
  if (standsAlone && !isInList && before.length + after.length <= 1) return true;

  // "The answer is 4", "you get 4"
  const isCue = (word: Token) => hasRole(word, 'is', 'yields', 'answer') || isSign(word, '=:—-→');
  const cueAt = before.findLastIndex(isCue);
  const gap = before.slice(cueAt + 1);
  if (cueAt >= 0 && gap.length < CUE_REACH && content(gap).length === 0) {
    const subject = before.slice(0, cueAt);
    const isAsking = subject.some((word) => hasRole(word, 'interrogative'));
    if (!isAsking && hasRole(before[cueAt], 'yields', 'answer')) return true;
    if (!isAsking && (namesWhatIsAsked(subject) || standsAlone)) return true;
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
