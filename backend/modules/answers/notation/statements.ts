import type { Lexicon } from '../languages/lexicon.ts';
import { MAX_AMOUNTS, MAX_MATHS_TOKENS } from '../limits.ts';
import { PI } from '../maths/expression.ts';
import { formOf, shapeOf } from '../maths/shape.ts';
import { amountAt, type Amount, type Span } from './amounts.ts';
import { isSign, type Token } from './token.ts';

const FLIPPED = { '=': '=', '≠': '≠', '<': '>', '>': '<', '≤': '≥', '≥': '≤' } as const;
type Relation = keyof typeof FLIPPED;

/** One amount, or a chain such as "x = 8/2 = 4". Each term has the relation that leads to it. */
export type Statement = Span & { terms: (Amount & { relation: Relation | null })[] };

/** What a statement says an answer is: "4", "x = 4" or one bound of "1 < x ≤ 4". */
export type Result = Amount & { relation: Relation; unknown: string | null };

function relationOf(token: Token | undefined): Relation | null {
  if (isSign(token, '≈')) return '=';
  return Object.values(FLIPPED).find((relation) => isSign(token, relation)) ?? null;
}

export function unknownNamedBy({ expression }: Amount): string | null {
  return expression.type === 'symbol' && expression.name !== PI ? expression.name : null;
}

/** Whether a text has used up the maths that it may hold. */
export function isFull(amounts: Amount[]): boolean {
  const size = amounts.reduce((tokens, { start, end }) => tokens + end - start, 0);
  return amounts.length >= MAX_AMOUNTS || size >= MAX_MATHS_TOKENS;
}

function statementAt(
  tokens: Token[],
  start: number,
  lexicon: Lexicon,
  earlier: Amount[]
): Statement | null {
  const terms: Statement['terms'] = [];
  let end = start;
  for (;;) {
    const last = terms.at(-1);
    const isLabel =
      !!last && !!unknownNamedBy(last) && isSign(tokens[end], ':') && tokens.length === end + 2;
    const isSpoken = isLabel || (last && !last.number && lexicon.hasRole(tokens[end], 'is'));
    const relation = isSpoken ? '=' : relationOf(tokens[end]);
    const amount =
      (last && !relation) || isFull([...earlier, ...terms])
        ? null
        : amountAt(tokens, relation ? end + 1 : end, lexicon);
    if (!amount) return last ? { terms, start, end } : null;
    terms.push({ ...amount, relation });
    end = amount.end;
  }
}

export function findStatements(tokens: Token[], lexicon: Lexicon): Statement[] {
  const statements: Statement[] = [];
  const amounts: Amount[] = [];
  for (let index = 0; index < tokens.length;) {
    const statement =
      tokens[index]?.kind === 'word' ? null : statementAt(tokens, index, lexicon, amounts);
    if (statement) {
      statements.push(statement);
      amounts.push(...statement.terms);
      if (isFull(amounts)) break;
    }
    index = statement?.end ?? index + 1;
  }
  return statements;
}

/** A chain with no lone unknown in it: "11 − 3 = 8", "2x = 8". */
export function isWorking({ terms }: Statement): boolean {
  return terms.length > 1 && !terms.some(unknownNamedBy);
}

export function resultsOf({ terms }: Statement): Result[] {
  const at = terms.length > 1 ? terms.findIndex(unknownNamedBy) : -1;
  const [before, named, after] = [terms[at - 1], terms[at], terms[at + 1]];
  const unknown = named ? unknownNamedBy(named) : null;

  if (named && terms.some(({ relation }) => relation && relation !== '=')) {
    return [
      ...(before && named.relation
        ? [{ ...before, unknown, relation: FLIPPED[named.relation] }]
        : []),
      ...(after?.relation ? [{ ...after, unknown, relation: after.relation }] : []),
    ];
  }
  const values = terms.filter((term) => term !== named);
  const value = values.findLast((term) => term.number) ?? values.at(-1);
  if (!value) return [];
  const result = { ...value, unknown, relation: value.relation ?? '=' };
  return value.twin ? [result, { ...result, expression: value.twin }] : [result];
}

/** Where a text ends up, without the steps that lead there: the "x = 4" of "2x = 8, so x = 4". */
export function finalStatements(statements: Statement[]): Statement[] {
  const outcomes = statements.filter((statement) => !isWorking(statement));
  const isWorkedOutLater = (statement: Statement, index: number) => {
    const [step] = resultsOf(statement);
    const [next] = outcomes.slice(index + 1, index + 2).flatMap(resultsOf);
    return (
      !!step?.unknown && step.unknown === next?.unknown && formOf(step.expression) === 'working'
    );
  };
  if (outcomes.length === 0) return statements.slice(-1);
  return outcomes.filter((statement, index) => !isWorkedOutLater(statement, index));
}

export function isQuotedFrom(source: { statements: Statement[] }, statement: Statement): boolean {
  const sides = ({ terms }: Statement) =>
    terms
      .map(({ expression }) => shapeOf(expression))
      .sort()
      .join('=');
  const quote = sides(statement);
  return source.statements.some(
    (original) => original.terms.length === statement.terms.length && sides(original) === quote
  );
}
