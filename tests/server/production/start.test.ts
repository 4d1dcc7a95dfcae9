import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import {
  appendFileSync,
  cpSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { migrate } from '../../../backend/db/migrate.ts';
import backendPackage from '../../../backend/package.json' with { type: 'json' };
import { ROOT } from '../../../backend/settings.ts';
import { createDatabase, dropDatabase } from '../../../dev/backend/databases.ts';
import { deploymentForFile, until } from '../support/deployment.ts';
import { ok, signInParent } from '../support/index.ts';
import { startProxy } from '../support/tcp-proxy.ts';

const deployment = await deploymentForFile();
const { environment, sql } = deployment;

const databaseAt = (parts) => Object.assign(new URL(environment.DATABASE_URL), parts).href;
const uniqueName = () => `askling_test_${randomBytes(6).toString('hex')}`;

function unusedDatabase() {
  const url = databaseAt({ pathname: uniqueName() });
  onTestFinished(() => dropDatabase(url));
  return url;
}

/** The one line with which the start is refused. */
async function refusal(settings, options?) {
  const backend = deployment.launch(settings, options);
  expect(await backend.listening).toBeUndefined();
  expect([await backend.exited, backend.output]).toEqual([1, [expect.any(String)]]);
  return backend.output[0];
}

async function expectToServe(settings, options?) {
  const backend = await deployment.start(settings, options);
  const parent = await signInParent(backend);
  expect((await ok(parent.get('/subjects'))).subjects).toHaveLength(8);
  expect(await backend.kill('SIGTERM')).toBe(0);
}

function copyOfBackend() {
  const root = mkdtempSync(join(tmpdir(), 'askling [копія] {1,2} '));
  onTestFinished(() => rmSync(root, { recursive: true }));
  for (const part of ['backend', 'schemas', 'package.json']) {
    cpSync(join(ROOT, part), join(root, part), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(root, 'node_modules'));
  return root;
}

const wishesIn = (line) =>
  Object.fromEntries(line.matchAll(/([A-Z_]{4,}) to ([^;]+)/g).map(([, ...wish]) => wish));

test('a Node that is too old is named before any TypeScript is read', () => {
  const pretend = `data:text/javascript,Object.defineProperty(process.versions,'node',{value:'20.1.0'})`;
  const [, script] = backendPackage.scripts.prestart.split(' ');
  const { status, stderr } = spawnSync(process.execPath, ['--import', pretend, script], {
    cwd: join(ROOT, 'backend'),
    encoding: 'utf8',
  });
  expect([status, stderr]).toEqual([1, expect.stringMatching(/^Askling needs Node 24, .*\n$/)]);
});

test('all missing settings are named at once', async () => {
  const blanks = Object.fromEntries(Object.keys(environment).map((name) => [name, '']));
  expect(
    Object.keys(wishesIn(await refusal(blanks)))
      .sort()
      .join(' ')
  ).toBe('APP_SECRET DATABASE_URL MAIL_FROM MEDIA_DIR MODEL_NAME MODEL_URL SMTP_URL SUPPORT_EMAIL');
});

test('each bad setting is named with what it should be, and its value is not printed', async () => {
  const mistakes = [
    ['DATABASE_URL', environment.DATABASE_URL.replace(/\/\/.*@/, '//me:100%hunter2@'), /%25/],
    ['DATABASE_TIMEOUT_MS', '15', /whole number from 1000/],
    ['APP_SECRET', 'hunter2', /^32 or more/],
    ['PORT', '80a', /^a whole number/],
    ['TRUSTED_PROXIES', 'true', /^a whole number/],
    ['SUPPORT_EMAIL', 'support', /^the address/],
    ['SMTP_URL', 'me:hunter2@mail', /smtps:\/\//],
    ['MAIL_FROM', 'Askling', /^the sender/],
    ['MODEL_URL', 'model/v1', /OpenAI-compatible/],
    ['MODEL_KEY', '“hunter2”', /^the key/],
    ['MODEL_TIMEOUT_MS', '30s', /^a whole number/],
    ['MODEL_MAX_TOKENS_FIELD', 'tokens', /^max_completion_tokens or/],
    ['MODEL_EXTRA_BODY', '{store: false}', /^a JSON object/],
  ];
  const line = await refusal(Object.fromEntries(mistakes));
  expect(wishesIn(line)).toEqual(
    Object.fromEntries(mistakes.map(([name, , wish]) => [name, expect.stringMatching(wish)]))
  );
  expect(line).not.toContain('hunter2');
});

test.each([
  ['half an optional group', { FACEBOOK_APP_ID: '123' }, /^Set FACEBOOK_APP_SECRET to/],
  ['a photo folder that is a file', { MEDIA_DIR: 'package.json' }, /Set MEDIA_DIR to a folder/],
  ['a busy port', { PORT: new URL(environment.MODEL_URL).port }, /Free it, or set PORT/],
])('%s stops the start', async (_, settings, remedy) => {
  expect(await refusal(settings)).toMatch(remedy);
});

test('a database that can’t be reached is named, without its password', async () => {
  await using network = await startProxy(databaseAt({ password: 'hunter2' }));
  network.drop();
  const line = await refusal({ DATABASE_URL: network.url });
  expect(line).toContain(`Can't reach MySQL at ${new URL(network.url).host}`);
  expect(line).not.toContain('hunter2');
});

test.each(['{"verifyIdentity":true}', 'true'])(
  'TLS that fails with ssl=%s is named',
  async (ssl) => {
    const line = await refusal({ DATABASE_URL: databaseAt({ search: `ssl=${ssl}` }) });
    expect(line).toMatch(/^No trusted TLS with MySQL/);
  }
);

test('the SQL printed for a missing database makes it', async () => {
  const settings = { DATABASE_URL: unusedDatabase() };
  await sql((await refusal(settings)).match(/CREATE .*;/)[0]);
  await expectToServe(settings);
});

test('the SQL printed for a refused user makes one that works', async ({ skip }) => {
  const line = await refusal({ DATABASE_URL: databaseAt({ username: uniqueName() }) });
  const [, statements, address] = line.match(/(CREATE USER .*); and set DATABASE_URL=(\S+)$/);

  // Under another name, since the developer's own user may have been made by this very line.
  const username = uniqueName();
  const [create, grant] = statements.replaceAll(' askling@', ` ${username}@`).split(';');
  await sql(create).catch((error) => {
    skip(error.code === 'ER_SPECIFIC_ACCESS_DENIED_ERROR', 'This database user can’t make users.');
    throw error;
  });
  onTestFinished(() => sql("DROP USER ?@'127.0.0.1'", [username]));
  await sql(grant);

  const { pathname } = new URL(unusedDatabase());
  const DATABASE_URL = Object.assign(new URL(address), { username, pathname }).href;
  await createDatabase(DATABASE_URL);
  await expectToServe({ DATABASE_URL });
});

test('a copy without dev/, in an oddly named folder, reads .env below the environment', async () => {
  const root = copyOfBackend();
  // As Notepad saves it.
  const lines = [
    `\uFEFFAPP_SECRET=${'s'.repeat(32)}`,
    'MAIL_FROM="Файл <file@askling.test>"',
    'PORT=none',
  ];
  writeFileSync(join(root, '.env'), lines.join('\r\n'));

  await expectToServe({ APP_SECRET: undefined, MAIL_FROM: undefined }, { root });
  expect(deployment.mailbox.received.at(-1).sender.name).toBe('Файл');
});

test('starts that meet on an empty database run each migration once', async () => {
  const DATABASE_URL = unusedDatabase();
  await createDatabase(DATABASE_URL);
  const name = new URL(DATABASE_URL).pathname.slice(1);
  const waiting = () =>
    sql("SELECT 1 FROM information_schema.processlist WHERE db = ? AND state = 'User lock'", [
      name,
    ]);

  await sql('SELECT GET_LOCK(?, 0)', [name]);
  const starts = Promise.all([expectToServe({ DATABASE_URL }), expectToServe({ DATABASE_URL })]);
  await until(async () => (await waiting()).length === 2);
  await sql('SELECT RELEASE_LOCK(?)', [name]);
  await starts;

  expect(await sql('SELECT version FROM ??.migrations WHERE version > 0', [name])).toHaveLength(
    readdirSync(join(ROOT, 'backend/db/migrations')).length
  );
});

test('a migration that was cut short runs again', async () => {
  await migrate(environment.DATABASE_URL);
  await sql('DELETE FROM migrations WHERE version > 0');
  await expectToServe({});
});

test('a migration that was edited after it ran, or is missing, stops the start', async () => {
  await migrate(environment.DATABASE_URL);
  const root = copyOfBackend();
  const folder = join(root, 'backend/db/migrations');
  const files = readdirSync(folder).sort();

  appendFileSync(join(folder, files[0]), 'DROP TABLE rate_limits;');
  expect(await refusal({}, { root })).toMatch(/^Migration 1 has changed .* in a new one\.$/);
  rmSync(join(folder, files.at(-1)));
  expect(await refusal({}, { root })).toMatch(/migrated by a newer Askling/);
});
