import type { Family } from '../../../schemas/family.ts';
import { OUTCOME_NAMES, type NotificationTarget } from '../../../schemas/notifications.ts';
import type { Outcome } from '../../../schemas/sessions.ts';
import { SUBJECT_NAMES, type SubjectKey } from '../../../schemas/subjects.ts';
import type { Tally } from '../../../schemas/summary.ts';
import { DAY } from '../../clock.ts';
import type { Sql } from '../../db/database.ts';
import type { Deps } from '../../deps.ts';
import { WORDING, type Words } from './wording.ts';

export type Recipient = Pick<
  Family,
  | 'id'
  | 'locale'
  | 'timezone'
  | 'email'
  | 'subscriptionStatus'
  | 'notifySessionEnd'
  | 'notifyInactivity'
  | 'notifyWeekly'
>;

export const findRecipient = (sql: Sql, familyId: string) =>
  sql.one<Recipient>(
    `SELECT id, locale, timezone, email, subscriptionStatus,
       notifySessionEnd, notifyInactivity, notifyWeekly
     FROM families JOIN parents ON familyId = id WHERE id = ?`,
    [familyId]
  );

const findSession = (sql: Sql, sessionId: string) =>
  sql.one<{ child: string; key: SubjectKey | null; subject: string; outcome: Outcome | null }>(
    `SELECT children.name AS child, builtInKey AS \`key\`, subjects.name AS subject, outcome
     FROM sessions JOIN children ON children.id = childId JOIN subjects ON subjects.id = subjectId
     WHERE sessions.id = ?`,
    [sessionId]
  );

async function aboutSessionEnd({ db }: Deps, { locale }: Recipient, sessionId: string) {
  const session = await findSession(db, sessionId);
  if (!session?.outcome) return undefined;
  const subject = session.key ? SUBJECT_NAMES[locale][session.key] : session.subject;
  return WORDING[locale].sessionEnd(session.child, subject, OUTCOME_NAMES[locale][session.outcome]);
}

async function aboutSafety({ db }: Deps, { locale }: Recipient, sessionId: string) {
  const session = await findSession(db, sessionId);
  return session && WORDING[locale].safety(session.child);
}

async function aboutLapse(deps: Deps, { locale }: Recipient, childId: string, noticedAt: Date) {
  // The child may have studied while the alert waited for the morning.
  const child = await deps.db.one<{ name: string; lastStudiedAt: Date }>(
    'SELECT name, lastStudiedAt FROM children WHERE id = ? AND lastStudiedAt < ?',
    [childId, noticedAt]
  );
  if (!child) return undefined;
  const days = Math.floor((deps.clock.now().getTime() - child.lastStudiedAt.getTime()) / DAY);
  return WORDING[locale].inactivity(child.name, days);
}

async function aboutWeek({ db }: Deps, { id, locale }: Recipient, weekStart: string) {
  const stored = await db.one<{ perChild: string }>(
    'SELECT perChild FROM weekly_summaries WHERE familyId = ? AND weekStart = ?',
    [id, weekStart]
  );
  if (!stored) return undefined;
  const children = Object.values(JSON.parse(stored.perChild) as Record<string, Tally>);
  const total = (count: (child: Tally) => number) =>
    children.reduce((sum, child) => sum + count(child), 0);
  return WORDING[locale].weekly({
    sessions: total(({ sessions }) => sessions),
    minutes: total(({ minutes }) => minutes),
    alone: total(({ outcomes }) => outcomes.solved_alone),
    withHelp: total(({ outcomes }) => outcomes.solved_with_hints + outcomes.revealed),
  });
}

function aboutTrial({ locale, subscriptionStatus }: Recipient, sessionsLeft: number) {
  if (subscriptionStatus !== 'trial') return undefined;
  return sessionsLeft > 0 ? WORDING[locale].trialLow(sessionsLeft) : WORDING[locale].trialOver;
}

/** What to tell the parent; nothing if they switched this kind off or it is no longer true. */
export async function compose(
  deps: Deps,
  to: Recipient,
  target: NotificationTarget,
  createdAt: Date
): Promise<Words | undefined> {
  switch (target.kind) {
    case 'session_end':
      return to.notifySessionEnd ? aboutSessionEnd(deps, to, target.sessionId) : undefined;
    case 'inactivity':
      return to.notifyInactivity ? aboutLapse(deps, to, target.childId, createdAt) : undefined;
    case 'weekly':
      return to.notifyWeekly ? aboutWeek(deps, to, target.weekStart) : undefined;
    case 'safety':
      return aboutSafety(deps, to, target.sessionId);
    case 'trial':
      return aboutTrial(to, target.sessionsLeft);
  }
}
