import type { LessonLanguage } from '@/schemas/languages';

/** Recognisers refuse a language that comes without a region. */
export const LANGUAGE_TAGS: Record<LessonLanguage, string> = {
  en: 'en-US',
  fr: 'fr-FR',
  de: 'de-DE',
  es: 'es-ES',
  it: 'it-IT',
  pl: 'pl-PL',
  uk: 'uk-UA',
};
