import { randomUUID } from 'node:crypto';
import { DEMO_FAMILY } from '../../../../dev/backend/demo/family.ts';
import { seedDemoFamily } from '../../../../dev/backend/demo/seed.ts';
import { sessionRow } from '../../support/dashboard.ts';
import { setDevice } from '../../support/device.ts';
import { familyFor, WORDS } from '../families.ts';
import type { Leg } from '../visitor.ts';

const TABLET = { width: 1180, height: 820 };

export const demoDashboard: Leg = {
  routes: ['parent/(tabs)/index', 'parent/(tabs)/sessions', 'parent/(tabs)/summary'],
  async walk(visitor) {
    const { page, backend, locale, t, stop, peek, press, openTab, stopBelow } = visitor;
    const { child, demoQuestion } = WORDS[locale];
    await seedDemoFamily(backend.environment);
    await setDevice(page, { pushPermission: 'granted' });
    await visitor.enterAsParent(DEMO_FAMILY.email);
    await stop('children', 'children:card.recentDays');
    await peek('hand-over', 'children:handOver.action');

    await openTab('summary');
    await stop('summary', 'summary:chart.title');
    await stopBelow('summary-by-child', 'summary:byChild');
    await press('summary:earlier');
    await stopBelow('summary-last-week', 'summary:bySubject');

    await openTab('sessions');
    await stop('sessions', 'outcomes.solved_alone');
    await page.getByRole('radio', { name: child }).click();
    const phone = page.viewportSize();
    await page.setViewportSize(TABLET);
    await sessionRow(page, demoQuestion).click();
    await stop('sessions-beside-transcript', page.getByRole('log'));
    await page.setViewportSize(phone);
    await page.getByRole('radio', { name: t('subjects.english') }).click();
    await stop('sessions-no-match', 'transcripts:noMatch.title');
    await page.context().setOffline(true);
    await visitor.text('offline.title').waitFor();
    await page.getByRole('radio', { name: t('subjects.biology') }).click();
    await stop('sessions-offline', 'notSaved.title');
  },
};

export const childProfiles: Leg = {
  routes: ['parent/children/new', 'parent/children/[id]'],
  async walk(visitor) {
    const { page, stop, peek, press, fill, stopBelow } = visitor;
    const { parent, child } = await familyFor(visitor);
    await visitor.enterAsParent(parent.email);
    await stop('first-child', 'notifications:invitation.title');
    await press('children:add');
    await stop('new', 'children:form.nameHint');
    await fill('children:form.pin.label', '12');
    await press('save');
    await stop('new-with-errors', 'errors:reasons.pin_format');
    await peek('discard', 'back');
    await press('back');
    await press('discard.confirm');
    await press('children:card.edit', { name: child.name });
    await stopBelow('edit', 'children:form.tutoring');
    await page.goto(`/parent/children/${randomUUID()}`);
    await stop('gone', 'children:gone.title');
  },
};
