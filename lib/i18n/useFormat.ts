import { getLocales } from 'expo-localization';

import type { Locale } from '@/schemas/languages';

import { useLocale } from '.';
import { createFormats } from './formats';

// Formatters are slow to make on Hermes, so every row of a list shares one set.
const formats: Partial<Record<Locale, ReturnType<typeof createFormats>>> = {};

function formatsFor(locale: Locale) {
  return (formats[locale] ??= createFormats(
    locale,
    getLocales().find(({ languageCode }) => languageCode === locale)?.languageTag ?? locale
  ));
}

export function useFormat() {
  return formatsFor(useLocale());
}
