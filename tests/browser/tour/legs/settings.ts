import { setDevice } from '../../support/device.ts';
import { familyFor, spendTrial, WORDS } from '../families.ts';
import type { Leg } from '../visitor.ts';

export const settings: Leg = {
  routes: ['parent/(tabs)/settings', 'parent/name', 'parent/email', 'parent/support'],
  async walk(visitor) {
    const { stop, peek, press, fill, stopBelow } = visitor;
    await visitor.enterAsParent((await familyFor(visitor)).parent.email);
    await visitor.openTab('settings');
    await stop('top', 'settings:codeHint');
    await peek('new-code', 'settings:newCode.label');
    await stopBelow('notifications', 'notifications:device.label');
    await peek('inactivity', 'notifications:inactivity.after');
    await peek('language', 'settings:language.label');
    await stopBelow('foot', 'settings:groups.help');
    await peek('sign-out', 'signOut');
    await peek('delete-family', 'settings:remove.label');

    await press('settings:name.label');
    await stop('name', 'settings:name.hint');
    await press('back');
    await press('settings:email.change.label');
    await stop('email', 'auth:email.send');
    await press('back');
    await press('settings:support.title');
    await press('settings:questions.answer.question');
    await press('settings:support.send');
    await stop('support', 'errors:reasons.required');
    await fill('settings:support.message', WORDS[visitor.locale].longQuestion);
    await press('settings:support.send');
    await stop('support-sent', 'settings:support.sent.title');
  },
};

export const subjects: Leg = {
  routes: ['parent/subjects/index', 'parent/subjects/new', 'parent/subjects/[id]'],
  async walk(visitor) {
    const { page, stop, peek, press, tap, fill } = visitor;
    const { longSubject } = WORDS[visitor.locale];
    await visitor.enterAsParent((await familyFor(visitor)).parent.email);
    await visitor.openTab('settings');
    await press('subjects:title');
    await press('subjects:add');
    await press('save');
    await stop('new-with-error', 'errors:reasons.required');
    await fill('subjects:form.name', longSubject);
    await press('save');
    await stop('list', page.getByText(longSubject));
    await tap(longSubject);
    await stop('edit', 'subjects:form.shown');
    await peek('delete', 'subjects:remove.action');
  },
};

export const paying: Leg = {
  routes: ['parent/subscription'],
  async walk(visitor) {
    const { page, backend, stop, press } = visitor;
    const { parent } = await familyFor(visitor);
    await spendTrial(backend, parent);
    await setDevice(page, { pushPermission: 'granted', store: 'unavailable' });
    await visitor.enterAsParent(parent.email);
    await stop('trial-over', 'billing:unlock');
    await press('billing:unlock');
    await stop('no-store', 'billing:noStore.title');
    await setDevice(page, { store: 'refused' });
    await page.reload();
    await stop('offer', 'billing:periods.month.name');
    await press('billing:subscribe');
    await stop('refused', page.getByRole('alert'));
    await setDevice(page, { store: undefined });
    await page.route('**/billing/verify', (route) => route.abort());
    await press('billing:subscribe');
    await stop('unconfirmed', 'billing:held.title');
    await page.unroute('**/billing/verify');
    await press('retry');
    await stop('subscribed', 'billing:subscribed.title');
    await press('billing:subscribed.done');
    await visitor.openTab('settings');
    await stop('active', 'billing:manage');
  },
};
