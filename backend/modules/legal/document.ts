import type { Locale } from '../../../schemas/languages.ts';

export type Section = { heading: string; text?: string; points?: string[]; steps?: string[] };

export type LegalDocument = Record<Locale, { title: string; intro: string; sections: Section[] }>;
