import type { LessonLanguage } from '../../../../schemas/languages.ts';
import { fold } from '../languages/fold.ts';
import { readDigits } from './digits.ts';
import type { Token } from './token.ts';

const NUMBER = [
  String.raw`\d+[.,]\d*\(\d+\)`,
  String.raw`(?<![/^:])[1-9]\d{0,2}(?:[ ']\d{3})+(?:[.,]\d+)?(?![\d/])`,
  String.raw`\d+(?:[.,]\d+)*`,
  String.raw`(?<![\p{L}.)])\.\d+`,
].join('|');
const CHEMICAL_FORMULA = String.raw`(?:[A-WYZ][a-z]?){1,6}\d+(?:[A-Z][a-z]?\d*)*`;
const LETTERS = String.raw`(?:(?!π)[\p{L}\p{M}])+`;

const scanner = (word: string) =>
  new RegExp(String.raw`(${NUMBER})|(${CHEMICAL_FORMULA}|${word})|[^ ]`, 'gu');
// "It's" and "п'ять" are one word each, while "c'est" and "l'eau" are two.
const CONTRACTING = scanner(`${LETTERS}(?:'${LETTERS})*`);
const ELIDING = scanner(String.raw`${LETTERS}(?:'(?=\p{L})|(?<= e)')?`);

// As in "twenty-one", "x-ray", "a-t-il" and "5-sided", but not "x-y" or "5-xy".
const HYPHEN =
  /(?<=\p{L})-(?=\p{L}{3}|t-)|(?<=\p{L}{3}|-t| \p{L}{2})-(?=\p{L}{2})|(?<=-\p{L}{2})-(?=un)|(?<=\d)-(?=\p{L}{3}|[а-фц-яєії])/gu;

/** Cuts plain text into numbers, words and signs. Digits follow the lesson's language. */
export function scan(text: string, spoken: LessonLanguage, lesson: LessonLanguage): Token[] {
  const source = text.replace(HYPHEN, (hyphen, at: number) =>
    text.startsWith('sqrt', at + 1) ? hyphen : ' '
  );
  const pattern = spoken === 'fr' || spoken === 'it' ? ELIDING : CONTRACTING;

  return [...source.matchAll(pattern)].flatMap(({ 0: raw, 1: digits, 2: word, index }): Token[] => {
    const glued = index > 0 && !/\s/.test(source.charAt(index - 1));
    if (word) return [{ kind: 'word', raw, text: fold(raw), glued }];
    if (!digits) return [{ kind: 'sign', sign: raw, raw, text: raw, glued }];
    const pieces = readDigits(raw, lesson) ? [raw] : raw.split(/([.,])/).filter(Boolean);
    return pieces.map((piece, position) => {
      const written = { raw: piece, text: piece, glued: glued || position > 0 };
      if (/^[.,]$/.test(piece)) return { ...written, kind: 'sign', sign: piece };
      return { ...written, ...(readDigits(piece, lesson) ?? { kind: 'word' }) };
    });
  });
}
