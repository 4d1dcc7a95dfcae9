import type { Locale } from '../../../schemas/languages.ts';
import { EMAIL_CODE_MINUTES } from '../../../schemas/limits.ts';
import type { Mail } from '../../gateways/mail.ts';

/** The code leads the subject, so that it can be read straight from a notification. */
export const CODE_MAIL: Record<Locale, (code: string) => Pick<Mail, 'subject' | 'text'>> = {
  en: (code) => ({
    subject: `${code} is your Askling code`,
    text: [
      `Your code for signing in to Askling is ${code}.`,
      `It works once, within ${EMAIL_CODE_MINUTES} minutes. Don’t share it with anyone.`,
      'If you didn’t ask for it, you can ignore this message.',
    ].join('\n\n'),
  }),
  uk: (code) => ({
    subject: `${code} — ваш код для Askling`,
    text: [
      `Ваш код для входу в Askling: ${code}.`,
      `Він одноразовий і діє ${EMAIL_CODE_MINUTES} хвилин. Нікому його не повідомляйте.`,
      'Якщо ви не запитували код, просто не зважайте на цей лист.',
    ].join('\n\n'),
  }),
};
