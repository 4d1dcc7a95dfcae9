import type { Span } from '../notation/amounts.ts';
import { unknownsIn, type Reading } from '../notation/read.ts';
import { isSign, type Token } from '../notation/token.ts';
import {
  CLAUSE_ENDS,
  contentOf,
  holdsWord,
  isContent,
  mentions,
  spanAround,
} from '../notation/words.ts';
import { askingPart, clauseAround, type Clause } from './clause.ts';

const CUE_REACH = 4;

function namesWhatIsAsked(words: Token[], { lexicon, question, word: mention }: Clause): boolean {
  const { hasRole } = lexicon;
  if (words.some((word) => hasRole(word, 'answer', 'option'))) return true;
  const content = contentOf({ tokens: words, lexicon });
  // "The number you need", but not "the number you need to subtract".
  const [first, ...more] = content.filter((word) => !hasRole(word, 'scaffold'));
  if (hasRole(first, 'sought') && more.length === 0) return true;
  // "39 is composite" answers the question, while "39 is 3" only relates two of its numbers.
  const names = content.filter(({ kind }) => kind !== 'number' || !!mention);
  // Where the question offers alternatives, any short "that one is true" picks one.
  if (content.length === 1 && names.length === 1 && mentions(question, 'or')) return true;
  return names.some((word) => holdsWord(askingPart(question), word));
}

/** "The answer is 4", "you get 4", and with German word order "also ist x 4". */
function isIntroduced(clause: Clause): boolean {
  const { before, after, lexicon, question, isInquiry } = clause;
  const { hasRole } = lexicon;
  const isEmpty = (tokens: Token[]) => contentOf({ tokens, lexicon }).length === 0;
  const isInverted = before.at(-1)?.kind === 'symbol' && hasRole(before.at(-2), 'is', 'auxiliary');
  if (isInquiry || isInverted) return !isInquiry;

  const cueAt = before.findLastIndex(
    (word) => hasRole(word, 'is', 'yields', 'answer') || isSign(word, '=:—-→')
  );
  const [subject, cue] = [before.slice(0, cueAt), before[cueAt]];
  // "That leaves x as 4", but not "get x from 4".
  const namesUnknown = before[cueAt + 1]?.kind === 'symbol' && !hasRole(before.at(-1), 'particle');
  const gap = before
    .slice(cueAt + (namesUnknown ? 2 : 1))
    .filter((word) => !hasRole(word, 'scaffold', 'option'));
  if (!cue || gap.length >= CUE_REACH || !isEmpty(gap)) return false;
  if (hasRole(cue, 'yields', 'answer') || isSign(cue, '=') || hasRole(gap[0], 'only')) return true;

  // "It is a physical change" adds nothing to the question's words but the answer.
  const rest = after.filter((word) => word.kind !== 'word' || !holdsWord(question, word));
  return namesWhatIsAsked(subject, clause) || isEmpty([...subject, ...rest]);
}

/** "4 is the answer", "5 is greater" */
function isConfirmed(clause: Clause): boolean {
  const { after, lexicon, isInquiry } = clause;
  const countContent = (tokens: Token[]) => contentOf({ tokens, lexicon }).length;
  const verbAt = after
    .slice(0, 3)
    .findIndex((word) => lexicon.hasRole(word, 'is', 'answer', 'auxiliary') || isSign(word, '<>—'));
  if (isInquiry || verbAt < 0 || countContent(after.slice(0, verbAt)) > 1) return false;

  const predicate = after.slice(verbAt, verbAt + CUE_REACH + 1);
  // "4 is x" names the unknown, and "4 is added to x" does not.
  const names = predicate.filter(({ kind }) => kind !== 'symbol' || countContent(predicate) === 1);
  return isSign(after[verbAt], '<>') || namesWhatIsAsked(names, clause);
}

/** "You are left with 4", "you have 4 left" */
function isLeftOver({ before, after, lexicon: { hasRole }, isInquiry }: Clause): boolean {
  const isLeftWith =
    hasRole(before.at(-2), 'left') &&
    hasRole(before.at(-1), 'particle') &&
    !hasRole(before.at(-3), 'particle');
  return !isInquiry && (isLeftWith || hasRole(after[0], 'left'));
}

/** "Replace x with 4" */
function replacesUnknown({ before, after, lexicon }: Clause): boolean {
  const words = [...before.slice(-CUE_REACH), ...after.slice(0, CUE_REACH)];
  return (
    words.some((word) => lexicon.hasRole(word, 'replace')) &&
    words.some(({ kind }) => kind === 'symbol')
  );
}

/** "The price rises", for "When demand rises, the price…" */
function completesQuestion({ before, question, word, isAsked }: Clause): boolean {
  const lastWord = contentOf(question).at(-1);
  return !!word && !isAsked && lastWord?.kind === 'word' && before.at(-1)?.text === lastWord.text;
}

/** "Mia found the key", for a story that ends in "Who found the key?" */
function answersInFull({ before, after, lexicon, question, word, isInquiry }: Clause): boolean {
  const asked = askingPart(question);
  if (!word || isInquiry || holdsWord(asked, word)) return false;
  const clause = { tokens: [...before, ...after], lexicon };
  const topic = contentOf(asked).filter((each) => !lexicon.hasRole(each, 'interrogative'));
  return topic.length > 0 && topic.every((each) => holdsWord(clause, each));
}

const WAYS_TO_CALL_RESULT = [
  isIntroduced,
  isConfirmed,
  isLeftOver,
  replacesUnknown,
  completesQuestion,
  answersInFull,
];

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
  const clause = clauseAround(reply, span, question);
  return !isAlternative(reply, span) && WAYS_TO_CALL_RESULT.some((way) => way(clause));
}

/** Whether a reply presents a span as the result, rather than just mentioning it. */
export function isStatedAsResult(reply: Reading, span: Span, question: Reading): boolean {
  return standsAlone(reply, span) || isCalledResult(reply, span, question);
}

/** "The coefficient of x is 4" and "make 4 groups" point at an equation's own number. */
export function isCalledGiven(reply: Reading, span: Span, question: Reading): boolean {
  const { before, after, lexicon } = clauseAround(reply, span, question);
  const { hasRole } = lexicon;
  const callsItResult =
    isSign(before.at(-1), '=') || before.some((word) => hasRole(word, 'answer'));
  if (callsItResult || unknownsIn(question.amounts).size === 0) return false;
  const names = hasRole(before.at(-1), 'is') ? before.slice(-CUE_REACH) : after.slice(0, 2);
  return names.some((word) => hasRole(word, 'given') && !holdsWord(question, word));
}
