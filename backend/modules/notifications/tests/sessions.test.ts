import { describe, expect, test } from 'vitest';
import {
  backendForFile,
  converse,
  ok,
  signInParent,
} from '../../../../tests/server/support/index.ts';
import { MINUTE } from '../../../clock.ts';
import { addPhone, confide, createHousehold, solve } from './household.ts';

const backend = await backendForFile();

const ALL_OFF = { notifySessionEnd: false, notifyInactivity: false, notifyWeekly: false };

describe('the end of a session', () => {
  test('is told once, with child, subject and outcome, even at night', async () => {
    backend.clock.set('2027-01-12T23:30Z');
    const { child, news, mail } = await createHousehold(backend);
    const { id } = await solve(child);
    expect(await news()).toEqual([
      {
        title: 'Mia’s session has ended',
        body: 'Mathematics · Solved alone',
        target: { kind: 'session_end', sessionId: id },
      },
    ]);
    backend.clock.advance(5 * MINUTE);
    expect(await news()).toEqual([]);
    expect(mail()).toEqual([]);
  });

  test('is told in the family’s language, also when the child just walked away', async () => {
    const { child, news } = await createHousehold(backend, { locale: 'uk' }, { name: 'Ґанна' });
    await converse(child);
    backend.clock.advance(30 * MINUTE);
    expect(await news()).toMatchObject([
      { title: 'Ґанна: заняття закінчилося', body: 'Математика · Не завершено' },
    ]);
  });

  test('names a family’s own subject as it was typed', async () => {
    const { parent, child, news } = await createHousehold(backend);
    const { id } = await ok(parent.post('/subjects', { name: '<b>Chess</b> & "logic"' }));
    await solve(child, { subject: id });
    expect(await news()).toMatchObject([{ body: '<b>Chess</b> & "logic" · Solved alone' }]);
  });

  test('is not told when switched off, not even by mail or later', async () => {
    const { parent, child, news, mail } = await createHousehold(backend);
    await ok(parent.patch('/family', ALL_OFF));
    await solve(child);
    expect(await news()).toEqual([]);
    await ok(parent.patch('/family', { notifySessionEnd: true }));
    expect([await news(), mail()]).toEqual([[], []]);
  });

  test('is not told once the child is deleted', async () => {
    const { parent, child, news } = await createHousehold(backend);
    await solve(child);
    await ok(parent.delete(`/children/${child.id}`));
    expect(await news()).toEqual([]);
  });
});

test('a safety alert ignores the toggles and quotes nothing', async () => {
  const { parent, child, news } = await createHousehold(backend);
  await ok(parent.patch('/family', ALL_OFF));
  const { id } = await confide(child);
  const alerts = await news();
  expect(alerts).toMatchObject([
    { title: 'Please check on Mia', target: { kind: 'safety', sessionId: id } },
  ]);
  expect(alerts[0].body).not.toContain('hurt myself');
});

describe('a device', () => {
  test('belongs to whoever registered it last', async () => {
    const first = await createHousehold(backend);
    const second = await createHousehold(backend, {}, { name: 'Leo' });
    await addPhone(second.parent, 'ios', first.token);
    await solve(first.child);
    await solve(second.child);

    expect(await first.news()).toMatchObject([{ title: 'Leo’s session has ended' }]);
    expect(first.mail()).toMatchObject([{ subject: 'Mia’s session has ended' }]);
    expect(await second.news()).toEqual([]);
  });

  test('that withdraws is replaced by mail, once no other is left', async () => {
    const { parent, child, news, mail } = await createHousehold(backend);
    const onTablet = await signInParent(backend, { email: parent.email });
    const tablet = await addPhone(onTablet);

    await ok(parent.delete('/devices'));
    await solve(child);
    expect(await news()).toEqual([]);
    expect(backend.pushRelay.drain(tablet)).toHaveLength(1);
    expect(mail()).toEqual([]);

    await ok(onTablet.delete('/devices'));
    await confide(child);
    expect(await news()).toEqual([]);
    expect(mail()).toMatchObject([{ subject: 'Please check on Mia' }]);
  });

  test('that registers many times at once is told once', async () => {
    const { parent, child, token, news } = await createHousehold(backend);
    await Promise.all(Array.from({ length: 10 }, () => addPhone(parent, 'ios', token)));
    await solve(child);
    expect(await news()).toHaveLength(1);
  });

  test('hears nothing after its parent signs out, and mail takes over', async () => {
    const { parent, child, news, mail } = await createHousehold(backend);
    await ok(parent.post('/auth/signout'));
    await solve(child);
    expect(await news()).toEqual([]);
    expect(mail()).toMatchObject([{ text: expect.stringContaining('Mathematics · Solved alone') }]);
  });

  test('is registered only by a parent, with a real token', async () => {
    const { parent, child } = await createHousehold(backend);
    await expect(addPhone(child)).rejects.toThrow('wrong_role');
    await expect(addPhone(parent, 'ios', '../other')).rejects.toThrow('invalid_input');
  });
});
