// Hermes has no Intl.PluralRules, and without it i18next silently picks wrong Ukrainian plurals.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import { LOCALES, type Locale } from '@/schemas/languages';

import { en } from './en';
import { uk } from './uk';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Each language under its own name, for whoever cannot read the present one. */
export const LOCALE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'uk', label: 'Українська' },
] as const;

const asLocale = (language: string | null) => LOCALES.find((locale) => locale === language);

export function deviceLocale(): Locale {
  const known = getLocales().map(({ languageCode }) => asLocale(languageCode));
  return known.find(Boolean) ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, uk },
  lng: deviceLocale(),
  fallbackLng: 'en',
  defaultNS: 'common',
  // React Native draws text as text, and escaping would spoil a name such as Мар'яна.
  interpolation: { escapeValue: false },
});

export function useLocale(): Locale {
  return asLocale(useTranslation().i18n.language) ?? 'en';
}
