import type { ModelRequest } from '../../../backend/gateways/model.ts';
import { languageOf } from '../../../backend/modules/tutor/language.ts';
import { BRIEF_LABEL, type Brief } from '../../../backend/modules/tutor/prompts/index.ts';
import type { Locale } from '../../../schemas/languages.ts';
import { MAX_HINT_LEVEL } from '../../../schemas/limits.ts';
import { en } from './words/en.ts';
import { uk } from './words/uk.ts';

/** What a model would learn from reading the request. */
export function readChat({ system, messages }: ModelRequest) {
  const lines = system.split('\n');
  const briefLine = lines.find((line) => line.startsWith(BRIEF_LABEL)) ?? '';
  const brief = JSON.parse(briefLine.slice(BRIEF_LABEL.length)) as Brief;
  const textsOf = (speaker: string) =>
    messages.flatMap(({ role, text }) => (role === speaker ? text : []));
  const replies = textsOf('assistant');
  const { text = '', jpeg } = messages.at(-1) ?? {};

  const soFar = languageOf(replies.at(-1) ?? '', brief.lessonLanguage);
  const language: Locale = languageOf(text, soFar) === 'uk' ? 'uk' : 'en';
  const hintLevel = brief.hintLevel ?? 0;

  return {
    brief,
    isReveal: lines.includes('Mode: reveal'),
    text,
    jpeg,
    earlierTexts: textsOf('user').slice(0, -1),
    replies,
    language,
    words: { en, uk }[language],
    levelIfStuck: Math.max(hintLevel, 1),
    levelIfWrong: Math.min(hintLevel + 1, MAX_HINT_LEVEL),
  };
}

export type Chat = ReturnType<typeof readChat>;
export type Voice = Pick<Chat, 'language' | 'words'>;

/** When all were said, the server notices the repeat and has a nudge of its own. */
export const firstUnsaid = ({ replies }: Chat, candidates: string[]) =>
  candidates.find((candidate) => !replies.includes(candidate)) ?? candidates[0];
