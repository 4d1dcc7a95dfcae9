import type { Fraction } from 'fraction.js';
import {
  formatExpression,
  formatNumber,
  numberNode,
  type Task,
} from '../../../../backend/modules/answers/index.ts';
import type { Voice } from '../chat.ts';
import type { Move } from '../phrases.ts';

/** One step of a solution, with everything that a teacher might say about it. */
export type Step = {
  task: Task;
  /** What is left to do afterwards; null after the last step. */
  next: Task | null;
  question: string;
  result: string;
  idea: string;
  /** Names the step and asks for its result. */
  instruction: string;
  explanation: string;
  /** The operation that it takes, and the one that children take by mistake. */
  moves?: { right: Move; wrong: Move };
  /** For a child who is stuck: a smaller question, or the same task in smaller pieces. */
  smallerQuestion?: string;
  inPieces?: Task;
  /** Values that a known mistake leads to. */
  slips: { value: Fraction | null; remark: string }[];
  /** Like tasks with other numbers. */
  examples: string[];
};

export const showTask = (task: Task, { language }: Voice) =>
  (task.kind === 'arithmetic' ? [task.expression] : [task.left, task.right])
    .map((side) => formatExpression(side, language))
    .join(' = ');

export const asNumber = (value: Fraction, style?: 'fraction') =>
  numberNode(value, formatNumber(value, 'en', style));
