import type { Child } from '@/schemas/children';

const sum = (counts: number[]) => counts.reduce((total, count) => total + count, 0);

export const sessionsIn = (days: Child['recentDays']) => sum(days.map(({ sessions }) => sessions));

export function familyTotals(children: Child[]) {
  return {
    recent: sessionsIn(children.flatMap(({ recentDays }) => recentDays)),
    alone: sum(children.map(({ aloneCount }) => aloneCount)),
    help: sum(children.map(({ helpCount }) => helpCount)),
  };
}
