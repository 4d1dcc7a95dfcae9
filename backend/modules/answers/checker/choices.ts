import type { Verdict } from '../key/answer-key.ts';
import type { Choice, Option } from '../key/expectation.ts';
import { optionsLettered } from '../key/options.ts';
import { MAX_ANSWER_PARTS } from '../limits.ts';
import { readTokens, splitList, type Reading } from '../notation/read.ts';
import { isSign, wholeNumber, type Token } from '../notation/token.ts';
import { contentOf, mentions, spellingOf } from '../notation/words.ts';
import { saysPhrase } from './phrases.ts';
import { checkValues } from './values.ts';

/** Tells the option A from the article in "a planet", and В from the preposition. */
export function isOptionLetter(
  { tokens, lexicon }: Reading,
  index: number,
  options: Option[]
): boolean {
  const [before, token, after] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!token || optionsLettered(options, token.raw).length === 0) return false;
  if (before?.kind === 'number' || isSign(before, '°')) return false;
  if (!lexicon.hasRole(token, 'filler', 'auxiliary', 'and', 'is')) return true;
  const isAlone = !after || after.kind === 'sign' || lexicon.hasRole(after, 'is', 'or', 'and');
  return isAlone || lexicon.hasRole(before, 'option');
}

function optionsWorded(claim: Reading, options: Option[], question: Reading): Option[] {
  const exact = options.filter((option) => spellingOf(option) === spellingOf(claim));
  if (exact.length > 0) return exact;
  const matches = options.filter((option) =>
    option.results.length > 0
      ? checkValues(claim, option, question) === 'right'
      : saysPhrase(claim, option, question)
  );
  // Of two equal options, such as 17/2 and 34/4, the one that was copied is meant.
  const copied = matches.filter((option) => spellingOf(claim).includes(spellingOf(option)));
  return copied.length > 0 ? copied : matches;
}

/** "The second one", "option 2" */
function optionsCounted({ tokens, lexicon }: Reading, options: Option[]): Option[] {
  const [word, ...rest] = contentOf({ tokens, lexicon }).filter(
    (token) => !lexicon.hasRole(token, 'option') && token.text !== 'one'
  );
  if (!word || rest.length > 0) return [];
  const isCalledOption = tokens.some((token) => lexicon.hasRole(token, 'option'));
  const isCounting = (token: Token) =>
    token.kind === 'number' || !!lexicon.numerals.ordinal(token.text);
  if (!isCalledOption && options.some((option) => option.tokens.some(isCounting))) return [];
  const place =
    lexicon.numerals.ordinal(word.text) ??
    (isCalledOption ? wholeNumber(word)?.value.valueOf() : 0);
  return options.filter((_, index) => index + 1 === place);
}

/** The options that a message may mean as its one pick. Empty when it makes no clear pick. */
export function pickedOptions(claim: Reading, { options }: Choice, question: Reading): Option[] {
  const { tokens, lexicon } = claim;
  const letters = tokens.filter((_, index) => isOptionLetter(claim, index, options));
  const lettered = optionsLettered(options, letters[0]?.raw ?? '');
  const worded = optionsWorded(claim, options, question);
  // Where the options are letters themselves, "A" may be a label or a text.
  if (worded.length > 0) {
    return tokens.length === 1 ? [...new Set([...worded, ...lettered])] : worded;
  }
  if (lettered.length === 0) return optionsCounted(claim, options);

  const at = tokens.findIndex((token) => token === letters[0]);
  const isLabel = (token: Token, index: number) =>
    index === at ||
    (Math.abs(index - at) === 1 && (isSign(token, '().:') || lexicon.hasRole(token, 'option')));
  const rest = readTokens(
    tokens.filter((token, index) => !isLabel(token, index)),
    lexicon
  );
  if (contentOf(rest).length === 0) return lettered;
  return optionsWorded(rest, options, question).filter((option) => lettered.includes(option));
}

/** "B or C", "a b c" */
export function picksSeveral(claim: Reading, choice: Choice, question: Reading): boolean {
  const isLettersOnly = claim.tokens.every(({ raw }) => raw.length === 1);
  const items = isLettersOnly
    ? claim.tokens.map((token) => readTokens([token], claim.lexicon))
    : splitList(claim);
  const picks = items
    .slice(0, MAX_ANSWER_PARTS)
    .flatMap((item) => pickedOptions(item, choice, question).slice(0, 1));
  return new Set(picks).size > 1;
}

export function checkChoice(claim: Reading, choice: Choice, question: Reading): Verdict {
  const picked = pickedOptions(claim, choice, question);
  if (picked.length === 0) {
    if (mentions(claim, 'or') && picksSeveral(claim, choice, question)) return 'wrong';
    return choice.right.results.length > 0 && checkValues(claim, choice.right, question) === 'wrong'
      ? 'wrong'
      : 'unknown';
  }
  if (!picked.includes(choice.right)) return 'wrong';
  return picked.length === 1 ? 'right' : 'unknown';
}
