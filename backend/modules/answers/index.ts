export { checkAnswer } from './checker/check-answer.ts';
export {
  childWrote,
  isBareValue,
  isClaimByItself,
  isGuessList,
  sameAnswer,
} from './checker/claims.ts';
export { isPlea, lacksAnswer, withoutReason } from './checker/prose.ts';
export { leaksAnswer, statesAnswer } from './guard/leaks-answer.ts';
export { keyFrom, type AnswerKey, type Verdict } from './key/answer-key.ts';
export { countKnownWords } from './languages/lexicon.ts';
export { evaluate } from './maths/evaluate.ts';
export { numberNode, type Expression } from './maths/expression.ts';
export { formatExpression, formatNumber } from './maths/format.ts';
export { coefficientsOf } from './maths/polynomial.ts';
export { calculationAgrees, solveExactly } from './solver/solve.ts';
export { readTask, type Task } from './solver/task.ts';
