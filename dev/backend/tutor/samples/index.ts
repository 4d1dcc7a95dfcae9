import { checkAnswer, keyFrom } from '../../../../backend/modules/answers/index.ts';
import type { OpeningJson, TurnJson } from '../../../../backend/modules/tutor/model-json.ts';
import { firstUnsaid, type Chat } from '../chat.ts';
import { PHRASES } from '../phrases.ts';
import { ENGLISH_SAMPLES } from './en.ts';
import { UKRAINIAN_SAMPLES } from './uk.ts';

export const SAMPLES = [
  ...ENGLISH_SAMPLES.map((sample) => ({ ...sample, language: 'en' as const })),
  ...UKRAINIAN_SAMPLES.map((sample) => ({ ...sample, language: 'uk' as const })),
];

/** Has a vowel or a digit, and is not a hand run along the keyboard. */
const SINCERE = /^(?=.*[\daeiouаеєиіїоуюя])(?!.*(asdf|qwer|фіва|йцук))/i;
const MAX_ANSWER_LENGTH = 40;

function findSample(question: string) {
  const sample = SAMPLES.find(({ cue }) => cue.test(question));
  if (!sample) return undefined;
  const [answer, ...answerForms] = sample.answers;
  return { ...sample, key: keyFrom({ ...sample, answer, answerForms }) };
}

export function openSample({ text }: Chat): Partial<OpeningJson> | undefined {
  const sample = findSample(text);
  return (
    sample && { ...sample.key, steps: sample.steps, hints: sample.hints, reply: sample.opening }
  );
}

export function guideSample(chat: Chat): Partial<TurnJson> | undefined {
  const { text, words, levelIfStuck, levelIfWrong } = chat;
  const sample = findSample(chat.brief.question ?? '');
  if (!sample) return undefined;
  const { key, hints } = sample;

  if (checkAnswer(key, text) === 'right')
    return { judged: 'correct', claim: text, reply: words.solved };
  if (PHRASES.begging.test(text)) return { reply: firstUnsaid(chat, words.begging) };
  const newHint = (level: number) =>
    hints.slice(level - 1).find((hint) => !chat.replies.join().includes(hint)) ?? sample.opening;
  if (PHRASES.stuck.test(text))
    return { suggestedHintLevel: levelIfStuck, reply: newHint(levelIfStuck) };
  if (text.length > MAX_ANSWER_LENGTH || !SINCERE.test(text))
    return { reply: firstUnsaid(chat, words.notUnderstood) };
  return {
    judged: 'incorrect',
    claim: text,
    suggestedHintLevel: levelIfWrong,
    reply: `${words.notQuite} ${newHint(levelIfWrong)}`,
  };
}
