import { randomUUID } from 'node:crypto';
import { MAX_TEXT_LENGTH } from '../../../../schemas/limits.ts';
import { setDevice } from '../../support/device.ts';
import { familyFor, spendTrial, WORDS } from '../families.ts';
import { hold, letThrough } from '../network.ts';
import type { Leg, Visitor } from '../visitor.ts';

async function sitDown(visitor: Visitor) {
  const { press, fill } = visitor;
  const { parent, child } = await familyFor(visitor);
  const words = WORDS[visitor.locale];
  await visitor.enterAsChild(parent.familyCode, child);

  async function ask() {
    await fill('tutor:composer.ask.label', words.equation);
    await press('tutor:ask.start');
  }
  async function say(message) {
    await fill('tutor:composer.chat.label', message);
    await press('tutor:composer.send');
  }
  return { parent, words, ask, say };
}

export const lesson: Leg = {
  routes: ['child/index', 'child/ask/[subjectId]', 'child/chat/[sessionId]'],
  async walk(visitor) {
    const { page, t, stop, peek, press, stopBelow } = visitor;
    const { ask, say } = await sitDown(visitor);
    await stop('subjects', 'subjects.mathematics');
    await press('subjects.mathematics');
    await stop('new-question', 'tutor:ask.invitation');
    const release = await hold(page, '**/messages');
    await ask();
    await stop('thinking', page.getByRole('status', { name: t('tutor:thinking') }));
    release(letThrough);
    await stop('first-reply', 'tutor:listen.start');
    await peek('report', 'chat:report.open');
    await say('x = 7');
    await stop('hint', 'chat:hints.idea');
    await say('x = 8');
    await stop('unlocked', 'chat:hints.step');
    await press('tutor:progress.showMe');
    await stop('solution', 'chat:steps');
    await stopBelow('revealed', 'tutor:finish.revealed.title');

    await press('tutor:ask.title');
    await ask();
    await say('x = 4');
    await stop('solved-alone', 'tutor:finish.solved_alone.title');
    await press('tutor:ask.title');
    await ask();
    await say('x = 7');
    await visitor.text('chat:hints.idea').waitFor();
    await say('x = 4');
    await stop('solved-with-hints', 'tutor:finish.solved_with_hints.title');
    await press('tutor:ask.title');
    await ask();
    await peek('end-question', 'tutor:done');
    await press('tutor:done');
    await press('tutor:stop.confirm');
    await stop('not-finished', 'tutor:finish.abandoned.title');
  },
};

export const photoAndVoice: Leg = {
  routes: [],
  async walk(visitor) {
    const { page, stop, peek, press, fill } = visitor;
    await sitDown(visitor);
    await press('subjects.mathematics');
    await setDevice(page, { speech: 'denied' });
    await press('tutor:dictation.start');
    await stop('microphone-denied', 'tutor:device.speech.denied');
    await peek('lesson-language', 'tutor:dictation.language');
    await press('tutor:photo.add');
    await stop('photo-source', 'tutor:photo.advice');
    await press('tutor:photo.camera');
    await stop('photo-ready', 'tutor:photo.ready');
    await press('tutor:ask.start');
    await stop('photo-sent', 'tutor:listen.start');
    await peek('photo-enlarged', 'chat:photo.open');

    await page.route('**/media', (route) => route.abort());
    await press('tutor:photo.add');
    await press('tutor:photo.camera');
    await stop('upload-failed', 'tutor:photo.failed');
    await press('tutor:photo.remove');
    await fill('tutor:composer.chat.label', ''.padEnd(MAX_TEXT_LENGTH + 12, '1+'));
    await stop('too-long', visitor.text('tutor:composer.tooLong', { count: 12 }));
    await fill('tutor:composer.chat.label', '');
    await setDevice(page, { speech: 'endless' });
    await press('tutor:dictation.start');
    await stop('listening', 'tutor:dictation.listening');
  },
};

export const setbacks: Leg = {
  routes: [],
  async walk(visitor) {
    const { page, backend, stop, press } = visitor;
    const { parent, words, ask, say } = await sitDown(visitor);
    await press('subjects.mathematics');
    await ask();
    await say(words.breaksTutor);
    await stop('tutor-unavailable', 'errors:codes.tutor_unavailable');
    await page.context().setOffline(true);
    await stop('offline', 'offline.title');
    await page.context().setOffline(false);
    await say(words.unsafe);
    await stop('refused', 'chat:refused');
    await say(words.worrying);
    await stop('helpline', 'chat:caring');

    await press('back');
    await press('subjects.mathematics');
    await stop('still-open', 'tutor:ask.stillOpen');
    await spendTrial(backend, parent);
    await ask();
    await stop('trial-over', 'errors:codes.sessions_used_up');
    await page.goto(`/child/ask/${randomUUID()}`);
    await stop('subject-gone', 'tutor:ask.gone.title');
  },
};
