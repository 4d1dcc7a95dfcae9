import { isOptionLetter } from '../checker/choices.ts';
import { compareValues } from '../checker/compare.ts';
import type { Choice, Option } from '../key/expectation.ts';
import { optionsLettered } from '../key/options.ts';
import { MAX_MENTIONS } from '../limits.ts';
import type { Span } from '../notation/amounts.ts';
import type { Reading } from '../notation/read.ts';
import { isSign } from '../notation/token.ts';
import { contentOf, holdsWord, SENTENCE_ENDS } from '../notation/words.ts';
import { findWords, quotations, spellsOut } from './phrases.ts';
import { isCalledResult } from './stating.ts';
import { leaksValue } from './values.ts';

function letterMentions(
  reply: Reading,
  option: Option,
  options: Option[],
  question: Reading
): Span[] {
  const { tokens, lexicon } = reply;
  const place = options.indexOf(option) + 1;
  const inQuestion = new Set(question.tokens.slice(1).map(({ raw }) => raw));
  return tokens.flatMap((token, index) => {
    const next = tokens[index + 1];
    const isCounted =
      lexicon.numerals.ordinal(token.text) === place &&
      (lexicon.hasRole(next, 'option', 'answer') || next?.text === 'one');
    const isNumbered =
      lexicon.hasRole(token, 'option') &&
      next?.raw === String(place) &&
      option.amounts.length === 0;
    if (isCounted || isNumbered) return { start: index, end: index + 2 };
    if (!optionsLettered(options, token.raw).includes(option)) return [];
    const span = { start: index, end: index + 1 };
    const isCapital = token.raw !== token.raw.toLowerCase();
    const startsSentence = index === 0 || isSign(tokens[index - 1], `${SENTENCE_ENDS}:"«`);
    const isLetter =
      isOptionLetter(reply, index, options) ||
      (isCapital && !startsSentence && tokens[index - 1]?.kind !== 'number');
    const isLabel = lexicon.hasRole(tokens[index - 1], 'option') || isSign(tokens[index + 1], ')');
    // "Point B" may belong to the question itself.
    const isOwnLetter = isCapital && !inQuestion.has(token.raw);
    return isLetter && (isLabel || isOwnLetter || isCalledResult(reply, span, question))
      ? span
      : [];
  });
}

function textMentions(
  reply: Reading,
  option: Option,
  options: Option[],
  question: Reading
): Span[] {
  const lastWord = option.tokens.findLastIndex((token) => !isSign(token, '.,;'));
  const quoted = quotations(reply, option.tokens.slice(0, lastWord + 1));
  if (quoted.length > 0) return quoted;
  const [value, ...moreValues] = option.results;
  if (value && moreValues.length === 0) {
    return reply.amounts.filter(
      (amount) => amount.number && compareValues(amount, value, question) === 'same'
    );
  }
  const others = options.filter((other) => other !== option);
  const words = contentOf(option).filter(
    (word) => !holdsWord(question, word) && !others.every((other) => holdsWord(other, word))
  );
  const isItsOwn = words.some(
    (word) => holdsWord(reply, word) && !others.some((other) => holdsWord(other, word))
  );
  return isItsOwn ? findWords(reply, words) : [];
}

/** A reply may go through the options. It may not single the right one out, or rule out the rest. */
export function leaksChoice(
  reply: Reading,
  { options, right }: Choice,
  question: Reading
): boolean {
  const found = options.map((option) => ({
    option,
    letters: letterMentions(reply, option, options, question),
    texts: textMentions(reply, option, options, question),
  }));
  if (found.some(({ letters, texts }) => letters.length + texts.length > 2 * MAX_MENTIONS)) {
    return true;
  }
  // "Carbon" is not named by "carbon dioxide", nor option C by "vitamin C".
  const isInsideLonger = (span: Span) =>
    found.some(({ texts }) =>
      texts.some(
        ({ start, end }) =>
          start <= span.start && end >= span.end && end - start > span.end - span.start
      )
    );
  const mentions = found.map(({ option, letters, texts }) => ({
    option,
    // In "B) Venus" the letter and the text are one mention.
    letters: letters
      .filter((span) => !isInsideLonger(span))
      .map(({ start, end }) => ({
        start,
        end: texts.find((text) => text.start === end + 1)?.end ?? end,
      })),
    texts: texts.filter((span) => !isInsideLonger(span)),
  }));
  const { letters = [], texts = [] } = mentions.find(({ option }) => option === right) ?? {};
  const othersNamed = mentions.filter(
    (each) => each.option !== right && each.letters.length + each.texts.length > 0
  ).length;
  const isStated = (span: Span) => isCalledResult(reply, span, question);

  const isLeftOver = letters.length + texts.length === 0 && othersNamed === options.length - 1;
  // Two options may just be compared, unless the reply says "not".
  const isNegative = reply.tokens.some((token) => reply.lexicon.hasRole(token, 'not'));
  if (isLeftOver && othersNamed > (isNegative ? 1 : 2)) return true;
  if (letters.some((span) => othersNamed === 0 || isStated(span))) return true;

  const [value, ...moreValues] = right.results;
  if (value && moreValues.length === 0) return leaksValue(reply, value, question, othersNamed > 0);
  const isTelling = contentOf(right).some(
    (word) => !holdsWord(question, word) && !reply.lexicon.hasRole(word, 'not')
  );
  if (texts.length === 0) {
    return spellsOut(
      reply,
      contentOf(right)
        .map(({ text }) => text)
        .join('')
    );
  }
  return texts.some((span) => (othersNamed === 0 && isTelling) || isStated(span));
}
