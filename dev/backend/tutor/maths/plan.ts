import {
  leaksAnswer,
  readTask,
  type AnswerKey,
  type Task,
} from '../../../../backend/modules/answers/index.ts';
import type { Voice } from '../chat.ts';
import { arithmeticStep } from './arithmetic.ts';
import { equationStep } from './equation.ts';
import { showTask, type Step } from './step.ts';

/** Every step from a task to its answer. */
export function planOf(task: Task | null | undefined, voice: Voice): Step[] {
  if (!task) return [];
  const step =
    task.kind === 'equation' ? equationStep(task, voice) : arithmeticStep(task.expression, voice);
  return step ? [step, ...planOf(step.next, voice)] : [];
}

/** A single operation is explained in pieces, or there would be nothing to explain. */
export function explain(plan: Step[], voice: Voice): string[] {
  const [only, ...more] = plan;
  if (!only?.inPieces || more.length > 0) return plan.map((step) => step.explanation);
  const rewritten = `${showTask(only.task, voice)} = ${showTask(only.inPieces, voice)}`;
  const pieces = planOf(only.inPieces, voice).map((step) => step.explanation);
  return [`${voice.words.rewrite}: ${rewritten}.`, ...pieces];
}

function workedExample(step: Step, key: AnswerKey, voice: Voice) {
  const worked = step.examples.flatMap((example) => {
    const task = readTask(example, 'en');
    if (!task) return [];
    const lines = explain(planOf(task, voice), voice);
    return [voice.words.likeExample(showTask(task, voice)), ...lines, voice.words.yourTurn].join(
      '\n'
    );
  });
  return worked.find((example) => !leaksAnswer(key, example)) ?? step.idea;
}

/** The working stands on a line of its own, which is how the next turn finds its place. */
export const say = (before: string, step: Step, after: string, voice: Voice) =>
  [before, showTask(step.task, voice), after].join('\n');

export const hintsFor = (step: Step, key: AnswerKey, voice: Voice) => [
  say(step.idea, step, step.question, voice),
  say(voice.words.nextStep, step, step.instruction, voice),
  say(workedExample(step, key, voice), step, step.question, voice),
];
