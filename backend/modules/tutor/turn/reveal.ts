import { readTask, statesAnswer } from '../../answers/index.ts';
import { chatLanguage } from '../language.ts';
import { plainTurn, type KeyedLesson, type LessonKey, type PlayedTurn } from '../lesson.ts';
import { advance } from '../progress.ts';
import { revealPrompt } from '../prompts/index.ts';
import { toSchoolbook } from '../schoolbook/index.ts';
import { splitSteps } from '../schoolbook/steps.ts';
import { TEXTS } from '../texts/index.ts';
import type { Ask } from './ask.ts';

/** An equation's answer names its unknown, as a schoolbook's does. */
function printedAnswer({ question, answer, language, computed }: LessonKey) {
  const task = computed && !answer.includes('=') ? readTask(question, language) : null;
  return task?.kind === 'equation' ? `${task.unknown} = ${answer}` : answer;
}

function withoutAnswerLine(explanation: string, label: string) {
  const start = explanation.lastIndexOf('\n');
  return start > 0 && explanation.startsWith(label, start + 1)
    ? explanation.slice(0, start)
    : explanation;
}

/** The worked solution: the model's if it arrives at the key's answer, else the stored one. */
export async function playReveal(ask: Ask, lesson: KeyedLesson): Promise<PlayedTurn> {
  const { key, progress, attemptLimit } = lesson;
  const language = chatLanguage(lesson);
  const model = await ask(revealPrompt({ ...lesson, lessonLanguage: language }));

  const explanation = 'flag' in model ? '' : toSchoolbook(model.reply);
  const isSound = statesAnswer(key, explanation);
  const answer = printedAnswer(key);
  const { answerLabel } = TEXTS[language];
  const answerLine = answer && `${answerLabel} ${answer}`;
  const steps = (isSound ? [withoutAnswerLine(explanation, answerLabel)] : key.steps).flatMap(
    splitSteps
  );
  const reply = [...steps.map((step, index) => `${index + 1}. ${step}`), answerLine].join('\n');

  return {
    ...plainTurn(lesson, reply.trim(), language),
    solution: { steps, answer },
    progress: advance(progress, 'reveal', attemptLimit),
  };
}
