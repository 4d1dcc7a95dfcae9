import { Fraction } from 'fraction.js';

import type { Lexicon } from '../languages/lexicon.ts';
import { numberFrom } from './digits.ts';
import { mergeTokens, wholeNumber, type Merge, type Token } from './token.ts';

const HALF_DAY = 12 * 60;
const DAY = 2 * HALF_DAY;
const BARE_HOUR = { words: ['H'], meaning: 0 };
const SLOTS: Record<string, { limit: number; minutes: number }> = {
  H: { limit: 24, minutes: 60 },
  M: { limit: 59, minutes: 1 },
  N: { limit: 59, minutes: -1 },
};

function minutesOf(
  pattern: string[],
  tokens: Token[],
  start: number,
  lexicon: Lexicon
): number | null {
  let minutes = 0;
  for (const [offset, word] of pattern.entries()) {
    const token = tokens[start + offset];
    const slot = SLOTS[word];
    if (!token || (!slot && token.text !== word)) return null;
    if (!slot) continue;
    const count = wholeNumber(token)?.value.valueOf() ?? lexicon.numerals.ordinal(token.text);
    if (count === undefined || count > slot.limit) return null;
    minutes += count * slot.minutes;
  }
  return minutes;
}

/** "pm", "in the afternoon" */
function halfOfDayAt(tokens: Token[], start: number, { hasRole }: Lexicon) {
  for (let at = start; at < start + 3; at++) {
    if (hasRole(tokens[at], 'morning')) return { end: at + 1, offset: 0 };
    if (hasRole(tokens[at], 'afternoon')) return { end: at + 1, offset: HALF_DAY };
    if (!hasRole(tokens[at], 'filler')) break;
  }
  return null;
}

function timeAt(tokens: Token[], index: number, lexicon: Lexicon): Merge | null {
  for (const pattern of [...lexicon.times, BARE_HOUR]) {
    const counted = minutesOf(pattern.words, tokens, index, lexicon);
    if (counted === null) continue;
    const end = index + pattern.words.length;
    const minutes = (counted + pattern.meaning + DAY) % DAY;
    const half = halfOfDayAt(tokens, end, lexicon);
    if (half) {
      return {
        end: half.end,
        meaning: numberFrom(String((minutes % HALF_DAY) + half.offset), 'time'),
      };
    }
    if (pattern === BARE_HOUR) break;

    const meaning = numberFrom(String(minutes), 'time');
    const fitsEitherHalf =
      pattern.words.includes('H') && minutes < HALF_DAY + 60 && !tokens[index]?.raw.startsWith('0');
    if (fitsEitherHalf) meaning.otherValue = new Fraction((minutes + HALF_DAY) % DAY);
    return { end, meaning };
  }
  return null;
}

/** Reads "15:30", "3.30 pm", "half past three" and "пів на четверту" as times of day. */
export function mergeTimes(tokens: Token[], lexicon: Lexicon): Token[] {
  return mergeTokens(tokens, (index) => timeAt(tokens, index, lexicon));
}
