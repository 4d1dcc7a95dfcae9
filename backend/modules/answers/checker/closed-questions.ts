import type { Verdict } from '../key/answer-key.ts';
import type { Expectation } from '../key/expectation.ts';
import type { Reading } from '../notation/read.ts';
import { isSign, isSpelt, type Token } from '../notation/token.ts';
import { contentOf, mentions } from '../notation/words.ts';

/** What a text says when it says no more than "yes it is", "nope" or "false". */
export function yesOrNo(text: Reading): 'yes' | 'no' | null {
  const { hasRole } = text.lexicon;
  const first = text.tokens.find(isSpelt);
  if (!contentOf(text).every((word) => hasRole(word, 'yes', 'no', 'not'))) return null;
  if (hasRole(first, 'no')) return mentions(text, 'yes') ? null : 'no';
  return hasRole(first, 'yes') && !mentions(text, 'no', 'not') ? 'yes' : null;
}

/** The words that "prime or composite" and "their / there / they're" offer. */
function alternativesIn(question: Reading): Token[] {
  const { tokens, lexicon } = question;
  const words = tokens.filter(
    (token) => !isSign(token, `"'«»“”„`) && !lexicon.hasRole(token, 'particle')
  );
  const isJoint = (token: Token | undefined) => isSign(token, '/') || lexicon.hasRole(token, 'or');
  return words.filter(
    (word, index) => isSpelt(word) && (isJoint(words[index - 1]) || isJoint(words[index + 1]))
  );
}

/** The one alternative that a text consists of. */
function alternativePicked(text: Reading, alternatives: Token[]): string | undefined {
  const content = contentOf(text);
  const [word, ...more] = content.length > 0 ? content : text.tokens.filter(isSpelt);
  const spelling = more.length === 0 ? word?.raw.toLowerCase() : undefined;
  return alternatives.some(({ raw }) => raw.toLowerCase() === spelling) ? spelling : undefined;
}

/** What a question offers besides its answer. Empty unless it offers the answer too. */
export function wrongAlternatives({ question, answer }: Expectation): Token[] {
  const alternatives = alternativesIn(question);
  const right = alternativePicked(answer, alternatives);
  return right ? alternatives.filter(({ raw }) => raw.toLowerCase() !== right) : [];
}

const comparisonSign = ({ tokens: [only, ...more] }: Reading) =>
  more.length === 0 && only?.kind === 'sign' && isSign(only, '<>=') ? only.sign : null;

/** Where the possible answers are few and known, another one is no synonym, and so is wrong. */
export function checkClosedQuestion(claim: Reading, expectation: Expectation): Verdict {
  for (const pick of [yesOrNo, comparisonSign]) {
    const [given, wanted] = [pick(claim), pick(expectation.answer)];
    if (given && wanted) return given === wanted ? 'right' : 'wrong';
  }
  return alternativePicked(claim, wrongAlternatives(expectation)) ? 'wrong' : 'unknown';
}
