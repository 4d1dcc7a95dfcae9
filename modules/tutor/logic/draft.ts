import type { ChatMessage } from '@/components/chat/chat-message';
import { isBlank } from '@/schemas/fields';
import type { LessonLanguage } from '@/schemas/languages';
import { MAX_TEXT_LENGTH } from '@/schemas/limits';
import type { InputMode } from '@/schemas/sessions';
import type { Draft } from '@/state/drafts';

export type Selection = { start: number; end: number };

/** Negative when the text is too long. It is measured as the server will measure it. */
export const roomLeft = (text: string) => MAX_TEXT_LENGTH - text.trim().normalize('NFC').length;

export function isSendable(draft: Draft | undefined): boolean {
  if (!draft || roomLeft(draft.text) < 0) return false;
  return draft.photo !== null || !isBlank(draft.text);
}

export function inputModeOf({ photo, dictated }: Draft): InputMode {
  if (photo) return 'photo';
  return dictated ? 'voice' : 'text';
}

/** Puts a sign in place of the selection, or at the end when the cursor has never been set. */
export function insertSign(text: string, sign: string, selection?: Selection) {
  const { start, end } = selection ?? { start: text.length, end: text.length };
  const before = text.slice(0, Math.min(start, end)) + sign;
  return { text: before + text.slice(Math.max(start, end)), cursor: before.length };
}

export const appendWords = (text: string, words: string) =>
  /\S$/.test(text) ? `${text} ${words}` : text + words;

/** How a draft looks in the chat while the tutor is thinking about it. */
export function asMessage(draft: Draft, language: LessonLanguage): ChatMessage {
  return {
    id: draft.id,
    role: 'child',
    text: draft.text.trim(),
    imageKey: null,
    photoUri: draft.photo?.uri,
    inputMode: inputModeOf(draft),
    judged: null,
    flagged: false,
    safety: 'ok',
    language,
    hintLevel: null,
    solution: null,
    createdAt: new Date(draft.editedAt).toISOString(),
  };
}
