import type { LessonLanguage } from '../../../../schemas/languages.ts';
import type { Expression } from '../maths/expression.ts';
import { read, tokensOutside, unknownsIn, type Reading } from '../notation/read.ts';
import { unknownNamedBy, type Statement } from '../notation/statements.ts';
import { isSign } from '../notation/token.ts';

export type Task =
  | { kind: 'arithmetic'; expression: Expression }
  | { kind: 'equation'; left: Expression; right: Expression; unknown: string };

const MAX_TASK_LENGTH = 300;
const EXERCISE_NUMBER = /^\s*(?:\d{1,3}|\p{L})\)\s/u;

// Each of these has a second meaning that a person might have had in mind.
const AMBIGUOUS = [
  /[\d)]!/, // a factorial
  /\d:[0-5]\d(?!\d).*[+\-−]|[+\-−].*\d:[0-5]\d(?!\d)|\d:0\d/, // times of day
  /\b(1\d|20)\d\d ?[-–] ?(1\d|20)\d\d\b(?<=^\D*\S+)/, // a span of years
  /[\d)] ?[/÷:] ?[\d.,]+(\(|[a-zх](?!\p{L}| ?\d))/u, // 6 ÷ 2(1 + 2), 1/2x
  /\d+([/-])\d+\1\d{4}/, // a date
  /[+\-−] ?[\d.,]+ ?%(?! ?[\p{L}*×·])/u, // 50 + 10%, which a shop would make 55
  /\d[xх]\d.*=.*\d/iu, // 2x2 = 8, with a square typed flat
];

function asksOnlyForValue({ tokens, statements, lexicon }: Reading): boolean {
  const followsBlank = statements.some(
    ({ start }) => isSign(tokens[start - 1], '_?') && isSign(tokens[start], '+-')
  );
  return (
    !followsBlank &&
    tokensOutside(tokens, statements).every(
      (token) => isSign(token, '.,;:?!¿¡=_\n') || lexicon.hasRole(token, 'command')
    )
  );
}

function taskOf({ terms }: Statement, sought: (string | null)[]): Task | null {
  const [left, right, ...more] = terms;
  if (!left || more.length > 0) return null;
  if (terms.some(({ relation, twin, unit }) => (relation ?? '=') !== '=' || !!twin || !!unit)) {
    return null;
  }
  const [unknown, ...others] = unknownsIn(terms);
  if (others.length > 0 || sought.some((name) => name !== unknown)) return null;

  if (!right) {
    return unknown || left.number ? null : { kind: 'arithmetic', expression: left.expression };
  }
  const isSolved = terms.some(unknownNamedBy) && terms.some(({ number }) => number);
  if (!unknown || isSolved) return null;
  return { kind: 'equation', left: left.expression, right: right.expression, unknown };
}

/** The sum or equation that a question is, or null when its words ask for anything more. */
export function readTask(question: string, language: LessonLanguage): Task | null {
  if (question.length > MAX_TASK_LENGTH || AMBIGUOUS.some((pattern) => pattern.test(question))) {
    return null;
  }
  const text = question.replace(EXERCISE_NUMBER, '');
  const unknowns = unknownsIn(read(text, { language }).amounts);
  const reading = read(text, { language, unknowns });
  if (!asksOnlyForValue(reading)) return null;
  // "1.125" may be a German thousand or a calculator's decimal.
  if (
    reading.tokens.some(
      (token) => token.kind === 'number' && token.otherValue && /\.\d\d[1-9]|,000/.test(token.raw)
    )
  ) {
    return null;
  }

  const namesOnly = ({ terms }: Statement) => terms.length === 1 && terms.every(unknownNamedBy);
  const sought = reading.statements
    .filter(namesOnly)
    .flatMap(({ terms }) => terms.map(unknownNamedBy));
  const [statement, ...others] = reading.statements.filter((each) => !namesOnly(each));
  return statement && others.length === 0 ? taskOf(statement, sought) : null;
}
