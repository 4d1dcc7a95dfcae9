import { Fraction } from 'fraction.js';
import {
  coefficientsOf,
  formatExpression,
  type Expression,
  type Task,
} from '../../../../backend/modules/answers/index.ts';
import { nodesOf, operation } from '../../../../backend/modules/answers/maths/expression.ts';
import type { Voice } from '../chat.ts';
import { asNumber, showTask, type Step } from './step.ts';

type Equation = Extract<Task, { kind: 'equation' }>;
/** linear × unknown + constant */
type Side = { linear: Fraction; constant: Fraction };
type Context = { task: Equation; voice: Voice; left: Side; right: Side };

const ZERO = new Fraction(0);
const INVERSE = { '+': '-', '-': '+', '*': '/', '/': '*' } as const;

/** A half or a third reads as a division; 0.3 and 2.5 stay as they were written. */
const isDivided = ({ n, d }: Fraction) => d > 1n && (n === 1n || 10n % d !== 0n);

function term(linear: Fraction, name: string): Expression {
  if (linear.lt(0)) return { type: 'negate', operand: term(linear.neg(), name) };
  if (isDivided(linear)) {
    return operation('/', term(linear.mul(linear.d), name), asNumber(new Fraction(linear.d)));
  }
  const unknown = { type: 'symbol', name } as const;
  return linear.equals(1) ? unknown : operation('*', asNumber(linear), unknown);
}

function write({ linear, constant }: Side, name: string): Expression {
  if (linear.equals(0)) return asNumber(constant);
  if (constant.equals(0)) return term(linear, name);
  return operation(constant.gt(0) ? '+' : '-', term(linear, name), asNumber(constant.abs()));
}

const equationOf = (task: Equation, left: Side, right: Side): Equation => ({
  ...task,
  left: write(left, task.unknown),
  right: write(right, task.unknown),
});

/** Undoes `done` by `amount` on both sides, which leaves `left = right`. */
function undo(
  context: Context,
  done: keyof typeof INVERSE,
  amount: Expression,
  left: Side,
  right: Side
) {
  const { task, voice } = context;
  const { words, language } = voice;
  const move = INVERSE[done];
  const shown = formatExpression(amount, language);
  const after = equationOf(task, left, right);
  const isSolved = left.linear.equals(1) && left.constant.equals(0) && right.linear.equals(0);
  const sum = formatExpression(operation(move, asNumber(context.right.constant), amount), language);
  return {
    task,
    next: isSolved ? null : after,
    result: formatExpression(after.right, language),
    idea: words.balance,
    instruction: `${words.onBothSides[move](shown)}. ${words.whatIs(sum)}`,
    explanation: `${words.onBothSides[move](shown)}, ${words.toUndo[done]}: ${showTask(after, voice)}.`,
    moves: { right: move, wrong: done },
    smallerQuestion: words.whatUndoes[done],
  };
}

function gatherUnknowns(context: Context): Step {
  const { task, voice, left, right } = context;
  const { words, language } = voice;
  const linear = left.linear.sub(right.linear);
  const amount = term(right.linear.abs(), task.unknown);
  const step = undo(
    context,
    right.linear.gt(0) ? '+' : '-',
    amount,
    { ...left, linear },
    { ...right, linear: ZERO }
  );
  const sum = operation(step.moves.right, term(left.linear, task.unknown), amount);
  const action = words.onBothSides[step.moves.right](formatExpression(amount, language));
  return {
    ...step,
    question: words.askGather(task.unknown),
    result: formatExpression(term(linear, task.unknown), language),
    instruction: `${action}. ${step.next ? words.whatIs(formatExpression(sum, language)) : words.whatIsLeft}`,
    slips: [],
    examples: ['7y = 4y + 27', '9y = 2y + 84'],
  };
}

function clearConstant(context: Context): Step {
  const { task, voice, left, right } = context;
  const { words, language } = voice;
  const rest = { ...right, constant: right.constant.sub(left.constant) };
  const done = left.constant.gt(0) ? '+' : '-';
  const keptSign = right.constant.add(left.constant);
  return {
    ...undo(context, done, asNumber(left.constant.abs()), { ...left, constant: ZERO }, rest),
    question: words.askIsolate(formatExpression(term(left.linear, task.unknown), language)),
    slips: [
      { value: keptSign, remark: words.slips.sameOperation },
      { value: keptSign.div(left.linear), remark: words.slips.sameOperation },
    ],
    examples: done === '+' ? ['5y + 7 = 52', '3y + 10 = 46'] : ['5y - 7 = 38', '3y - 10 = 26'],
  };
}

function clearFactor(context: Context): Step {
  const { task, voice, left, right } = context;
  const { words, language } = voice;
  const divided = isDivided(left.linear);
  const amount = divided ? new Fraction(left.linear.d) : left.linear;
  const scale = divided ? amount : amount.inverse();
  const linear = left.linear.mul(scale);
  const show = (factor: Fraction) => formatExpression(term(factor, task.unknown), language);
  return {
    ...undo(
      context,
      divided ? '/' : '*',
      asNumber(amount),
      { ...left, linear },
      { ...right, constant: right.constant.mul(scale) }
    ),
    question: words.askIsolate(show(linear)),
    slips: [
      { value: right.constant, remark: words.slips.stoppedEarly(show(left.linear), task.unknown) },
      { value: right.constant.div(scale), remark: words.slips.sameOperation },
      { value: right.constant.sub(amount), remark: words.slips.otherOperation['-'] },
    ],
    examples: divided ? ['y / 5 = 7', 'y / 3 = 12'] : ['5y = 45', '3y = 36'],
  };
}

const partsOf = (side: Expression) =>
  nodesOf(side).filter(({ type }) => type === 'number' || type === 'symbol').length;

function tidySide({ task, voice, ...sides }: Context, which: 'left' | 'right'): Step | null {
  const { words, language } = voice;
  const tidy = write(sides[which], task.unknown);
  const written = formatExpression(task[which], language);
  if (partsOf(task[which]) <= partsOf(tidy) && !/\(.*\p{L}.*\)/u.test(written)) return null;
  const next = { ...task, [which]: tidy };
  return {
    task,
    next,
    question: words.askTidy(written),
    result: formatExpression(tidy, language),
    idea: words.tidyIdea,
    instruction: `${words.tidyUp}. ${words.askTidy(written)}`,
    explanation: `${words.tidyUp}: ${showTask(next, voice)}.`,
    slips: [],
    examples: ['5(y + 2) = 55', '3(y + 4) = 48'],
  };
}

/** The next step of a linear equation; null if it is solved already or is not linear. */
export function equationStep(task: Equation, voice: Voice): Step | null {
  const left = coefficientsOf(task.left, task.unknown);
  const right = coefficientsOf(task.right, task.unknown);
  if (!left?.quadratic.equals(0) || !right?.quadratic.equals(0)) return null;
  if (left.linear.equals(right.linear)) return null;
  if (left.linear.equals(0))
    return equationStep({ ...task, left: task.right, right: task.left }, voice);

  const context = { task, voice, left, right };
  const tidying = tidySide(context, 'left') ?? tidySide(context, 'right');
  if (tidying) return tidying;
  if (!right.linear.equals(0)) return gatherUnknowns(context);
  if (!left.constant.equals(0)) return clearConstant(context);
  return left.linear.equals(1) ? null : clearFactor(context);
}
