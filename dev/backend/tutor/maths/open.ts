import { keyFrom, readTask, solveExactly } from '../../../../backend/modules/answers/index.ts';
import type { OpeningJson } from '../../../../backend/modules/tutor/model-json.ts';
import type { Voice } from '../chat.ts';
import { explain, hintsFor, planOf, say } from './plan.ts';

const OWN_ANSWER =
  /[\s,.;]+(?:i think|i got|is it|my answer|думаю|я думаю|у мене вийшло|це буде) .+$/i;
const WORDS_AROUND = /^[^\d=]*\p{L}{2}[\s,.:!?]+|[\s,.;]+\p{L}{2}[^\d=]*$/gu;

/** The text itself, a lone fraction as a division, or an equation without the chatter around it. */
const readingsOf = (text: string) => [
  text,
  text.replace('/', ' ÷ '),
  ...(text.includes('=') ? [text.replace(WORDS_AROUND, '')] : []),
];

export function openMaths(
  voice: Voice,
  text: string,
  greeting = voice.words.greeting
): Partial<OpeningJson> | undefined {
  const { language, words } = voice;
  const asked = text.replace(OWN_ANSWER, '');
  const question = readingsOf(asked).find((reading) => readTask(reading, language)) ?? asked;
  const solved = solveExactly(question, language);
  const plan = solved ? planOf(readTask(question, language), voice) : [];
  const [first] = plan;
  if (!solved || !first) return undefined;

  const key = keyFrom({ question, language, ...solved });
  return {
    ...key,
    steps: explain(plan, voice),
    hints: hintsFor(first, key, voice),
    reply: say(greeting, first, asked === text ? first.question : words.howDidYou, voice),
  };
}
