import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { MONTHLY_PRODUCT } from '../../../backend/gateways/stores/index.ts';
import { setEmailSignIn } from '../../../backend/modules/auth/parent-sign-in.ts';
import { grant } from '../../../backend/modules/billing/purchases.ts';
import { addChild } from '../../../backend/modules/children/children.ts';
import { recordConsent } from '../../../backend/modules/family/consent.ts';
import { createFamily } from '../../../backend/modules/family/families.ts';
import { closeWeeks } from '../../../backend/modules/notifications/weekly.ts';
import { addSubject, listSubjects } from '../../../backend/modules/subjects/subjects.ts';
import type { Environment } from '../../../backend/settings.ts';
import { startDevBackend, type DevBackend } from '../server.ts';
import { standInTutor } from '../tutor/index.ts';
import { DEMO_FAMILY } from './family.ts';
import { CUSTOM_SUBJECT, HOMEWORK } from './homework.ts';
import { playHomework } from './play-homework.ts';

const { email, displayName, code, children } = DEMO_FAMILY;

/** Some time after school that differs by day and child, and never lies ahead. */
function studyTime(today: DateTime, daysAgo: number, grade: number) {
  const afterSchool = today
    .minus({ days: daysAgo })
    .set({ hour: 16, minute: 0 })
    .plus({ minutes: (daysAgo * 47 + grade * 23) % 200 });
  return DateTime.min(afterSchool, today.minus({ hours: 1 })).toJSDate();
}

const createSubscribedFamily = ({ deps }: DevBackend, today: DateTime<true>) =>
  deps.db.transaction(async (tx) => {
    const joined = today.minus({ weeks: 5 }).toJSDate();
    const parent = { email, displayName, locale: 'en' as const, timezone: today.zoneName };
    const { familyId } = await createFamily(tx, parent, joined);
    await recordConsent(tx, familyId, joined);
    const subscription = {
      status: 'active',
      environment: 'sandbox',
      productId: MONTHLY_PRODUCT,
      storeTransactionId: `sandbox:${randomUUID()}`,
      expiresAt: today.plus({ months: 1 }).toJSDate(),
    } as const;
    await grant(tx, { familyId, platform: 'ios' }, subscription, joined);
    return familyId;
  });

async function playHistory(backend: DevBackend, familyId: string, today: DateTime) {
  const { deps, clock } = backend;
  const customId = await deps.db.transaction((tx) => addSubject(tx, familyId, CUSTOM_SUBJECT));
  const subjects = await listSubjects(deps.db, familyId);

  for (const { lessonLanguage, ...child } of children) {
    const childId = await addChild(deps, familyId, child);
    for (const [daysAgo, subject, ...moves] of HOMEWORK[child.name]) {
      const subjectId = subjects.find(({ key }) => key === subject)?.id ?? customId;
      clock.set(studyTime(today, daysAgo, child.grade));
      await playHomework(backend, { familyId, childId }, { subjectId, lessonLanguage }, moves);
    }
    clock.set(new Date());
  }
}

async function seed(backend: DevBackend) {
  const { db } = backend.deps;
  if (await db.one('SELECT 1 FROM identities WHERE account = ?', [email])) return;

  const today = DateTime.now();
  const familyId = await createSubscribedFamily(backend, today);
  await playHistory(backend, familyId, today);
  await closeWeeks(backend.deps);

  // The logins come last, so that nobody can enter a family whose seeding was interrupted.
  await db.transaction(async (tx) => {
    await setEmailSignIn(tx, familyId, email);
    await tx.run('UPDATE IGNORE families SET familyCode = ? WHERE id = ?', [code, familyId]);
    await tx.run('DELETE FROM notifications WHERE familyId = ?', [familyId]);
  });
}

/** Gives the database the demo family, with five weeks of history, unless it has it already. */
export async function seedDemoFamily(environment: Environment) {
  const backend = await startDevBackend({ ...environment, PORT: '0' }, { model: standInTutor });
  await seed(backend).finally(backend.close);
}
