import { Fraction } from 'fraction.js';
import {
  evaluate,
  formatExpression,
  numberNode,
  type Expression,
  type Task,
} from '../../../../backend/modules/answers/index.ts';
import {
  childrenOf,
  isOperation,
  nodesOf,
  operation,
  withoutSign,
} from '../../../../backend/modules/answers/maths/expression.ts';
import type { Voice } from '../chat.ts';
import { asNumber, type Step } from './step.ts';

const MIXED_UP_WITH = { '+': '-', '-': '+', '*': '+', '/': '-' } as const;
const EXAMPLES = {
  '+': ['36 + 27', '58 + 34'],
  '-': ['63 - 27', '92 - 35'],
  '*': ['6 * 13', '9 * 17'],
  '/': ['78 ÷ 6', '119 ÷ 7'],
  '^': ['5^3', '7^2'],
  fractions: ['1/4 + 2/5', '2/3 + 1/7'],
  percent: ['30%', '45%'],
  root: ['√49', '√121'],
  negate: ['-(-7)', '-(-12)'],
};

const sum = (expression: Expression): Task => ({ kind: 'arithmetic', expression });
const isNumber = (node: Expression) => withoutSign(node).type === 'number';
const hasFraction = (node: Expression) =>
  nodesOf(node).some((part) => part.type === 'number' && part.text.includes('/'));
const denominatorOf = (node: Expression) => /\/(\d+)/.exec(formatExpression(node, 'en'))?.[1];

/** The leftmost part whose operands are all worked out. */
function readyPart(node: Expression): Expression {
  const unfinished = childrenOf(node).find((child) => !isNumber(child));
  return unfinished ? readyPart(unfinished) : node;
}

function replace(node: Expression, part: Expression, by: Expression): Expression {
  if (node === part) return by;
  if ('operand' in node) return { ...node, operand: replace(node.operand, part, by) };
  if (node.type !== 'operation') return node;
  return operation(node.operator, replace(node.left, part, by), replace(node.right, part, by));
}

/** 38 as 30 and 8, or 8 as 5 and 3. */
function split(whole: Fraction): [Fraction, Fraction] | undefined {
  if (whole.d !== 1n || whole.lte(5)) return undefined;
  const rest = whole.mod(whole.lt(10) ? 5n : 10n ** BigInt(String(whole.n).length - 1));
  return rest.equals(0) ? undefined : [whole.sub(rest), rest];
}

/** The same value by easier sums: 47 + 38 as 47 + 30 + 8, or 1/2 + 1/3 as 3/6 + 2/6. */
function inPieces(part: Expression): Expression | undefined {
  const [left, right] = childrenOf(part).map((operand) => evaluate(operand));
  if (part.type !== 'operation' || !left || !right) return undefined;
  const { operator } = part;
  const added = (
    pieces: [Fraction, Fraction] | undefined,
    piece: (value: Fraction) => Expression
  ) => pieces && operation('+', piece(pieces[0]), piece(pieces[1]));

  if (operator === '^') {
    const factors = right.d === 1n && right.gt(1) && right.lte(6) ? right.valueOf() : 0;
    if (!factors) return undefined;
    return Array.from({ length: factors }, () => part.left).reduce((a, b) => operation('*', a, b));
  }
  if (operator === '*') {
    const [larger, other] = left.gt(right) ? [left, part.right] : [right, part.left];
    return added(split(larger), (piece) => operation('*', other, asNumber(piece)));
  }
  if (operator === '/') {
    return added(split(left.div(right)), (piece) =>
      operation('/', asNumber(piece.mul(right)), part.right)
    );
  }
  if (hasFraction(part)) {
    const areAlike = denominatorOf(part.left) === denominatorOf(part.right);
    if (areAlike || left.d === 1n || right.d === 1n) return undefined;
    const common = new Fraction(denominatorOf(part.left) ?? left.d).lcm(
      denominatorOf(part.right) ?? right.d
    );
    const over = (value: Fraction) =>
      numberNode(value, `${value.mul(common).toString()}/${common.toString()}`);
    return operation(operator, over(left), over(right));
  }
  return split(right)?.reduce(
    (done, piece) => operation(operator, done, asNumber(piece)),
    part.left
  );
}

function slipsOf(whole: Expression, part: Expression, value: Fraction, { words }: Voice) {
  const slips: Step['slips'] = [];
  if (
    whole.type === 'operation' &&
    whole.right.type === 'operation' &&
    isOperation(whole, '+', '-')
  ) {
    const { operator, left, right } = whole.right;
    const leftToRight = operation(operator, operation(whole.operator, whole.left, left), right);
    slips.push({ value: evaluate(leftToRight), remark: words.slips.leftToRight });
  }
  if (part.type === 'operation' && part.operator !== '^') {
    const other = MIXED_UP_WITH[part.operator];
    slips.push({
      value: evaluate({ ...part, operator: other }),
      remark: words.slips.otherOperation[other],
    });
  }
  const [a, b] = childrenOf(part).map((operand) => evaluate(operand));
  if (a && b && isOperation(part, '+') && hasFraction(part)) {
    slips.push({ value: new Fraction(a.n + b.n, a.d + b.d), remark: words.slips.denominators });
  } else if (isOperation(part, '+', '-')) {
    slips.push({ value: value.add(isOperation(part, '+') ? -10 : 10), remark: words.slips.carry });
  }
  return slips;
}

/** Unlike fractions are first written over one denominator. */
function commonDenominatorStep(adding: Step, rewritten: Expression, voice: Voice): Step {
  const { askDenominator, rewriteFractions, doing } = voice.words;
  const shown = formatExpression(rewritten, voice.language);
  return {
    ...adding,
    next: sum(rewritten),
    question: askDenominator,
    result: denominatorOf(rewritten) ?? shown,
    instruction: `${rewriteFractions} ${askDenominator}`,
    explanation: `${doing.fractions}: ${shown}.`,
    moves: undefined,
    inPieces: undefined,
  };
}

/** The next step of a calculation; null once it is a number. */
export function arithmeticStep(whole: Expression, voice: Voice): Step | null {
  const { words, language } = voice;
  const part = readyPart(whole);
  const value = evaluate(part);
  if (!value || isNumber(part) || part.type === 'number' || part.type === 'symbol') return null;

  const sign = part.type === 'operation' ? part.operator : part.type;
  const topic = isOperation(part, '+', '-') && hasFraction(part) ? 'fractions' : sign;
  const number = asNumber(value, hasFraction(whole) ? 'fraction' : undefined);
  const rest = replace(whole, part, number);
  const pieces = part === whole ? inPieces(part) : undefined;
  const [shown, result] = [formatExpression(part, language), formatExpression(number, language)];
  const question = sign === 'percent' ? words.asDecimal(shown) : words.whatIs(shown);
  const isBasic = part.type === 'operation' && part.operator !== '^' && part.operator;

  const step: Step = {
    task: sum(whole),
    next: isNumber(rest) ? null : sum(rest),
    question: part === whole ? words.askWhole : question,
    result,
    idea: part === whole || sign === 'percent' ? words.ideas[topic] : words.orderIdea,
    instruction: `${words.methods[topic]} ${question}`,
    explanation: `${words.doing[sign]}: ${shown} = ${result}.`,
    moves: isBasic ? { right: isBasic, wrong: MIXED_UP_WITH[isBasic] } : undefined,
    inPieces: pieces && sum(pieces),
    slips: slipsOf(whole, part, value, voice),
    examples: part === whole || sign === 'percent' ? EXAMPLES[topic] : ['7 + 6 * 9', '50 - 4 * 8'],
  };
  return topic === 'fractions' && pieces ? commonDenominatorStep(step, pieces, voice) : step;
}
