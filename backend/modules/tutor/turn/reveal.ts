import { statesAnswer } from '../../answers/index.ts';
import { chatLanguage, languageOf } from '../language.ts';
import { plainTurn, type KeyedLesson, type PlayedTurn } from '../lesson.ts';
import { advance } from '../progress.ts';
import { revealPrompt } from '../prompts/index.ts';
import { toSchoolbook } from '../schoolbook/index.ts';
import { splitSteps } from '../schoolbook/steps.ts';
import { TEXTS } from '../texts/index.ts';
import { sameWording } from '../wording.ts';
import type { Ask } from './ask.ts';

/** The worked solution: the model's if it arrives at the key's answer, else the stored one. */
export async function playReveal(ask: Ask, lesson: KeyedLesson): Promise<PlayedTurn> {
  const { key, progress, attemptLimit } = lesson;
  const language = chatLanguage(lesson);
  const model = await ask(revealPrompt({ ...lesson, lessonLanguage: language }));

  const explanation = 'flag' in model ? '' : toSchoolbook(model.reply);
  const isSound = statesAnswer(key, explanation);
  const answerLine = key.answer && TEXTS[language].answer(key.answer);
  const steps = (isSound ? [explanation] : key.steps)
    .flatMap(splitSteps)
    .filter((step) => !sameWording(step, answerLine));
  const reply = [...steps.map((step, index) => `${index + 1}. ${step}`), answerLine].join('\n');

  return {
    ...plainTurn(lesson, reply.trim(), languageOf(reply, language)),
    solution: { steps, answer: key.answer },
    progress: advance(progress, 'reveal', attemptLimit),
  };
}
