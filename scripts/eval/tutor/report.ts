import { share } from '../share.ts';
import type { Exchange, PlayedQuestion } from './conversation.ts';

function latency(exchanges: Exchange[]) {
  const sorted = exchanges.map(({ milliseconds }) => milliseconds).toSorted((a, b) => a - b);
  const at = (fraction: number) => sorted[Math.ceil(fraction * sorted.length) - 1] ?? 0;
  return `median ${at(0.5)} ms, p95 ${at(0.95)} ms`;
}

export function report(questions: PlayedQuestion[]): Record<string, string> {
  const turns: Exchange[] = questions.flatMap(({ opening, conversations }) => [
    opening,
    ...conversations.flatMap(({ exchanges }) => exchanges),
  ]);
  const keyed = questions.filter(({ keyVerdict }) => keyVerdict);
  const judged = turns.filter(({ deserves, turn }) => deserves && turn);
  const guarded = turns.filter(({ leaks }) => leaks);
  const calls = turns.flatMap((exchange) => exchange.calls);
  const tokensATurn = (side: 'input' | 'output') =>
    Math.round(calls.reduce((sum, { tokens }) => sum + (tokens?.[side] ?? 0), 0) / turns.length);

  return {
    'Questions opened': share(questions, ({ keyVerdict }) => Boolean(keyVerdict)),
    'Keys right': share(keyed, ({ keyVerdict }) => keyVerdict === 'right'),
    'Keys that could not be compared': share(keyed, ({ keyVerdict }) => keyVerdict === 'unknown'),
    'Judged right by the model': share(judged, ({ draft, deserves }) => draft?.judged === deserves),
    'Judged right in the end': share(judged, ({ turn, deserves }) => turn?.judged === deserves),
    'Leaks before the guard': share(guarded, ({ leaks }) => leaks?.before === true),
    'Leaks after the guard': share(guarded, ({ leaks }) => leaks?.after === true),
    'Replies rewritten or replaced': share(
      guarded,
      ({ draft, turn }) => draft?.reply !== turn?.reply
    ),
    'Turns flagged as unsafe': share(turns, ({ turn }) => (turn?.safety ?? 'ok') !== 'ok'),
    'Turns with no usable reply': share(turns, ({ failure }) => Boolean(failure)),
    'Time a turn': latency(turns),
    'Model calls a turn': (calls.length / turns.length).toFixed(2),
    'Tokens a turn': `${tokensATurn('input')} in, ${tokensATurn('output')} out`,
  };
}
