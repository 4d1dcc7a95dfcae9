import type { Child } from '@/schemas/children';

const sum = (counts: number[]) => counts.reduce((total, count) => total + count, 0);

export const sessionsIn = (days: Child['recentDays']) => sum(days.map(({ sessions }) => sessions));

export function familyTotals(children: Child[]) {
  const alone = sum(children.map(({ aloneCount }) => aloneCount));
  const help = sum(children.map(({ helpCount }) => helpCount));
  const unfinished = sum(children.map(({ abandonedCount }) => abandonedCount));
  return { sessions: alone + help + unfinished, alone, help };
}
