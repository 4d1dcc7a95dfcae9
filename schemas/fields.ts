import { z } from 'zod';
import { reason, type Reason } from './errors.ts';

export const idSchema = z.guid().toLowerCase();
export const instantSchema = z.iso.datetime();

export const wholeNumber = ({ min, max }: { min: number; max: number }) =>
  z.int().min(min).max(max);

/** NUL, or the half of an emoji that a field's length limit leaves behind. */
const DEBRIS = /^[\0\ud800-\udfff]$/;
const withoutDebris = (text: string) =>
  Array.from(text)
    .filter((sign) => !DEBRIS.test(sign))
    .join('');

/** Text as it was typed: trimmed and composed, with its line breaks. It may be blank. */
export const typedText = (maxLength: number, tooLong: Reason) =>
  z
    .string(reason('required'))
    .overwrite(withoutDebris)
    .trim()
    .normalize('NFC')
    .max(maxLength, tooLong);

/** Zero-width characters survive `trim`, and would pass for a name or a question. */
export const isBlank = (text: string) => !/[\p{L}\p{N}\p{P}\p{S}]/u.test(text);

export const requiredText = (maxLength: number, tooLong: Reason) =>
  typedText(maxLength, tooLong).refine((text) => !isBlank(text), reason('required'));
