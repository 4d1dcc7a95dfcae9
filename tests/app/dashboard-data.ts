import type { Child } from '@/schemas/children';
import type { Message } from '@/schemas/sessions';
import type { SessionDetails } from '@/schemas/transcripts';

import { MIA } from './render-app';

export const idOf = (number) => `00000000-0000-4000-9000-${String(number).padStart(12, '0')}`;

export const MATHEMATICS = { id: idOf(9000), key: 'mathematics', name: 'Mathematics' } as const;

export const aChild = (fields = {}): Child => ({
  ...MIA,
  attemptLimit: 3,
  grade: null,
  lastStudiedAt: null,
  lockedUntil: null,
  aloneCount: 0,
  helpCount: 0,
  abandonedCount: 0,
  recentDays: [0, 2, 0, 0, 0, 1, 2].map((sessions, day) => ({
    date: `2026-03-0${day + 2}`,
    sessions,
  })),
  ...fields,
});

export const aSession = (number, fields = {}): SessionDetails => ({
  id: idOf(number),
  status: 'finished',
  outcome: 'solved_with_hints',
  attemptCount: 1,
  attemptLimit: 3,
  hintLevel: 1,
  canReveal: false,
  childId: MIA.id,
  childName: MIA.name,
  subjectId: MATHEMATICS.id,
  subject: MATHEMATICS,
  question: `Question ${number}`,
  flagged: false,
  minutes: 6,
  startedAt: '2026-03-03T12:00:00.000Z',
  endedAt: '2026-03-03T12:06:00.000Z',
  ...fields,
});

export const aMessage = (number, fields = {}): Message => ({
  id: idOf(number),
  role: 'child',
  text: `Message ${number}`,
  imageKey: null,
  inputMode: 'text',
  judged: 'not_attempt',
  flagged: false,
  safety: 'ok',
  language: 'en',
  hintLevel: null,
  solution: null,
  createdAt: '2026-03-03T12:00:00.000Z',
  ...fields,
});

/** What every tab asks for, in a family of one child. */
export const DASHBOARD_REPLIES = {
  'GET /children': { children: [aChild()] },
  'GET /subjects': { subjects: [{ ...MATHEMATICS, builtIn: true, hidden: false }] },
  'GET /alerts': { alerts: [] },
};
