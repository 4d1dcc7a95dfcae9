import { randomUUID } from 'node:crypto';
import { PIN_TRIES } from '../../../../schemas/limits.ts';
import { ok } from '../../../server/support/client.ts';
import { addChild, converse } from '../../../server/support/factories.ts';
import { sessionRow } from '../../support/dashboard.ts';
import { setDevice } from '../../support/device.ts';
import { typePin } from '../../support/sign-in.ts';
import { familyFor, WORDS } from '../families.ts';
import type { Leg } from '../visitor.ts';

/** The longest names allowed, a safety alert, an open chat and a locked profile. */
async function eventfulFamily({ backend, locale }) {
  const words = WORDS[locale];
  const { parent, child } = await familyFor({ backend, locale }, words.longName);
  await ok(parent.patch('/family', { displayName: words.longName }));
  const { id: subject } = await ok(parent.post('/subjects', { name: words.longSubject }));
  await converse(child, [words.equation, words.worrying]);
  await ok((await converse(child, [words.longQuestion, '240', '122'], { subject })).reveal());
  await converse(child, [words.longQuestion], { subject });

  const sibling = await addChild(parent, { name: words.child, pin: '7350' });
  const wrongPin = { familyCode: parent.familyCode, childId: sibling.id, pin: '0000' };
  for (let tries = 0; tries < PIN_TRIES; tries++) {
    await backend.visitor.post('/child/signin', wrongPin);
  }
  return { parent, child };
}

export const longNames: Leg = {
  routes: ['parent/transcript/[id]'],
  async walk(visitor) {
    const { page, stop, peek, press, tap, openTab, stopBelow } = visitor;
    const words = WORDS[visitor.locale];
    const { parent, child } = await eventfulFamily(visitor);
    await setDevice(page, { pushPermission: 'denied' });
    await visitor.enterAsParent(parent.email);
    await stop('safety-alert', 'transcripts:alert.action');
    await press('transcripts:alert.action');
    await stop('safety-guidance', 'transcripts:guidance.title');
    await stopBelow('flagged-transcript', 'chat:caring');
    await press('back');
    await stop('children', 'children:card.lockAdvice');
    await press('children:card.edit', { name: child.name });
    await peek('delete-child', 'children:remove.action');
    await press('back');
    await openTab('summary');
    await stopBelow('summary', 'summary:byChild');
    await openTab('sessions');
    await stop('sessions', sessionRow(page, words.longQuestion));
    await sessionRow(page, words.longQuestion).click();
    await stop('transcript', page.getByRole('log'));
    await page.goto(`/parent/transcript/${randomUUID()}`);
    await stop('transcript-gone', 'transcripts:gone.title');

    await page.goto('/parent');
    await press('children:handOver.action');
    await press('children:handOver.confirm');
    await tap(child.name);
    await typePin(page, child.pin);
    await stop('subjects', page.getByText(words.longSubject));
    await peek('profile-menu', 'tutor:menu.open');
    await tap(words.longSubject);
    await stop('new-question', 'tutor:ask.stillOpen');
    await visitor.text('tutor:ask.goBack').click();
    await stop('chat', 'tutor:listen.start');
  },
};
