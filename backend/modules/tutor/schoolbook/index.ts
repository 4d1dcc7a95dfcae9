import { stripMarkdown } from './markdown.ts';
import { convertTex } from './tex.ts';

/** A model's text as a schoolbook would print it: Unicode maths, and no TeX or Markdown marks. */
export const toSchoolbook = (text: string) =>
  stripMarkdown(convertTex(text))
    .replace(/[^\S\n]{2,}/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .toWellFormed()
    .normalize('NFC')
    .trim();
