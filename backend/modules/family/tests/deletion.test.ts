import { expect, test } from 'vitest';
import {
  addChild,
  backendForFile,
  converse,
  createFamily,
  ok,
} from '../../../../tests/server/support/index.ts';
import { addPhoto, keysOnDisk } from '../../../../tests/server/support/photos.ts';
import { DAY } from '../../../clock.ts';

const backend = await backendForFile();
const { db, clock, visitor } = backend;

/** Reads every table that the database has, so that a new one is covered without a change here. */
async function tablesMentioning(traces) {
  const tables = await db.all(
    'SELECT table_name AS name FROM information_schema.tables WHERE table_schema = DATABASE()'
  );
  const found = [];
  for (const { name } of tables) {
    const content = JSON.stringify(await db.all('SELECT * FROM ??', [name]));
    if (traces.some((trace) => content.includes(trace))) found.push(name);
  }
  return found;
}

/** Two children with a summarised week, photos, and notifications that are still to be sent. */
async function livedInFamily() {
  clock.set('2027-02-03T12:00Z');
  const { parent, child } = await createFamily(backend);
  const sibling = await addChild(parent, { name: 'Leo', pin: '7310' });
  const { id: subject } = await ok(parent.post('/subjects', { name: 'Algebra' }));
  const study = async (who) => (await converse(who, ['2x+3=11', 'x = 4'], { subject })).id;

  const earlier = [await study(child), await study(sibling)];
  clock.advance(5 * DAY);
  await backend.runJobs();
  const [mia, leo] = await Promise.all(
    [child, sibling].map(async (who, index) => {
      const imageKey = await addPhoto(who);
      return { ...who, imageKey, traces: [who.id, imageKey, earlier[index], await study(who)] };
    })
  );

  await ok(parent.patch(`/subjects/${subject}`, { hidden: true }));
  await ok(parent.put('/devices', { platform: 'ios', token: `phone-of-${parent.familyId}` }));
  await ok(visitor.post('/auth/email/start', { email: parent.email, locale: 'en' }));
  return {
    parent,
    mia,
    leo,
    traces: [parent.familyId, parent.email, subject, ...mia.traces, ...leo.traces],
  };
}

test('a deleted child leaves no row, file or sign-in, and the sibling loses nothing', async () => {
  const { parent, mia, leo } = await livedInFamily();
  const tables = await tablesMentioning(mia.traces);
  expect(tables).toEqual(
    expect.arrayContaining(['messages', 'answer_keys', 'weekly_summaries', 'notifications'])
  );

  await ok(parent.delete(`/children/${mia.id}`));
  expect((await mia.get('/subjects')).code).toBe('signed_out');
  expect((await parent.get(`/media/${mia.imageKey}`)).code).toBe('not_found');
  expect(await tablesMentioning(mia.traces)).toEqual(['photos']);
  expect(await tablesMentioning(leo.traces)).toEqual(tables);

  await backend.runJobs();
  expect(await tablesMentioning(mia.traces)).toEqual([]);
  expect(keysOnDisk(backend)).not.toContain(mia.imageKey);
  expect((await leo.get(`/media/${leo.imageKey}`)).status).toBe(200);
});

test('a deleted family leaves no row, file or sign-in, and another loses nothing', async () => {
  const other = await livedInFamily();
  const { parent, mia, leo, traces } = await livedInFamily();
  const othersTables = await tablesMentioning(other.traces);

  await ok(parent.delete('/family'));
  for (const client of [parent, mia, leo]) {
    expect((await client.get('/subjects')).code).toBe('signed_out');
  }
  expect(await tablesMentioning(traces)).toEqual(['photos']);
  expect(await tablesMentioning(other.traces)).toEqual(othersTables);

  await backend.runJobs();
  expect(await tablesMentioning(traces)).toEqual([]);
  expect(keysOnDisk(backend).filter((key) => traces.includes(key))).toEqual([]);
  expect(keysOnDisk(backend)).toContain(other.mia.imageKey);
});
