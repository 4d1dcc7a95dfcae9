import { z } from 'zod';

/** Languages of screens, mail and notifications. */
export const LOCALES = ['en', 'uk'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

/** Languages that a child can dictate and be tutored in. */
export const LESSON_LANGUAGES = ['en', 'fr', 'de', 'es', 'it', 'pl', 'uk'] as const;
export const lessonLanguageSchema = z.enum(LESSON_LANGUAGES);
export type LessonLanguage = z.infer<typeof lessonLanguageSchema>;
