import type { LessonLanguage } from '@/schemas/languages';

export const LANGUAGE_NAMES: Record<LessonLanguage, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  es: 'Español',
  it: 'Italiano',
  pl: 'Polski',
  uk: 'Українська',
};

/**
 * What a stuck child can say with one tap. These follow the chat's language, not the screen's,
 * because the tutor answers in the language that the child writes.
 */
export const STARTERS: Record<LessonLanguage, Record<'start' | 'hint' | 'stuck', string>> = {
  en: { start: 'Where do I start?', hint: 'Give me a hint', stuck: 'I don’t know' },
  fr: { start: 'Par où commencer ?', hint: 'Donne-moi un indice', stuck: 'Je ne sais pas' },
  de: { start: 'Wo fange ich an?', hint: 'Gib mir einen Tipp', stuck: 'Ich weiß es nicht' },
  es: { start: '¿Por dónde empiezo?', hint: 'Dame una pista', stuck: 'No lo sé' },
  it: { start: 'Da dove comincio?', hint: 'Dammi un indizio', stuck: 'Non lo so' },
  pl: { start: 'Od czego zacząć?', hint: 'Daj mi podpowiedź', stuck: 'Nie wiem' },
  uk: { start: 'З чого почати?', hint: 'Дай підказку', stuck: 'Я не знаю' },
};
