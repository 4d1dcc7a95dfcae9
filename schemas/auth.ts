import { z } from 'zod';
import { reason } from './errors.ts';
import { idSchema } from './fields.ts';
import { localeSchema } from './languages.ts';
import { EMAIL_CODE_LENGTH, FAMILY_CODE_LENGTH, PIN_LENGTH } from './limits.ts';

// Spaces, dashes, and the invisible marks that come along when a code is pasted.
const SEPARATORS = /[\s\p{Pd}\p{Cf}]/gu;
const CYRILLIC_LOOKALIKES = 'АВСЕНКМРТХУ';
const LATIN_TWINS = 'ABCEHKMPTXY';

function normalizeFamilyCode(typed: string) {
  return typed
    .toUpperCase()
    .replace(SEPARATORS, '')
    .replace(/./g, (letter) => LATIN_TWINS[CYRILLIC_LOOKALIKES.indexOf(letter)] ?? letter);
}

const familyCodeSchema = z
  .string(reason('required'))
  .overwrite(normalizeFamilyCode)
  .regex(new RegExp(`^[A-Z0-9]{${FAMILY_CODE_LENGTH}}$`), reason('family_code_format'));

export const pinSchema = z
  .string(reason('pin_format'))
  .trim()
  .regex(new RegExp(`^\\d{${PIN_LENGTH}}$`), reason('pin_format'));

export const emailSchema = z
  .string(reason('required'))
  .trim()
  .toLowerCase()
  .max(254, reason('email_format'))
  .pipe(z.email(reason('email_format')));

const emailCodeSchema = z
  .string(reason('code_format'))
  .overwrite((typed) => typed.replace(SEPARATORS, ''))
  .regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`), reason('code_format'));

export const timezoneSchema = z
  .string()
  .max(64)
  .refine((timeZone) => {
    try {
      return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
    } catch {
      return false;
    }
  }, 'Not an IANA time zone');

/** What a new family starts with, taken from the parent's device. */
const deviceDefaults = { locale: localeSchema, timezone: timezoneSchema };

export const emailStartSchema = z.object({ email: emailSchema, locale: localeSchema });
export const emailProofSchema = z.object({ email: emailSchema, code: emailCodeSchema });
export type EmailProof = z.infer<typeof emailProofSchema>;
export const emailVerifySchema = emailProofSchema.extend(deviceDefaults);
export const facebookSignInSchema = z.object({
  accessToken: z.string().min(1).max(4096),
  ...deviceDefaults,
});

export const childLookupSchema = z.object({ familyCode: familyCodeSchema });
export const childSignInSchema = childLookupSchema.extend({ childId: idSchema, pin: pinSchema });
export type ChildSignIn = z.infer<typeof childSignInSchema>;
