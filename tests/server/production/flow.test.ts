import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { chatOn, deploymentForFile, EQUATION, message, until } from '../support/deployment.ts';
import {
  addChild,
  converse,
  createFamily,
  lastCodeFor,
  ok,
  signInParent,
  startSession,
} from '../support/index.ts';
import { completion, openingJson, turnJson } from '../support/model-server.ts';

const deployment = await deploymentForFile();
const { model, mailbox } = deployment;
const backend = await deployment.start();
const { visitor } = backend;

test('a child is led to the reveal, then solves one alone, and the parent sees both', async () => {
  const { parent, child } = await createFamily(backend);
  const children = async () => (await ok(parent.get('/children'))).children;
  expect(parent.familyCode).toMatch(/^[A-Z\d]{6}$/);
  expect(await children()).toMatchObject([{ name: 'Mia', attemptLimit: 2, aloneCount: 0 }]);

  const session = await startSession(child);
  model.next(openingJson({ reply: 'Easy: x = 4.' }));
  expect((await ok(session.say(EQUATION))).reply).toBe('What would you try next?');

  const first = await ok(session.say('x = 5'));
  expect(first.session).toMatchObject({ attemptCount: 1, hintLevel: 1, canReveal: false });
  expect((await session.reveal()).code).toBe('reveal_locked');
  const second = await ok(session.say('x = 6'));
  expect(second.session).toMatchObject({ attemptCount: 2, hintLevel: 2, canReveal: true });

  const reveal = await ok(session.reveal());
  expect(reveal.reply).toMatch(/^1\. .*2x = 8.*\n2\. .*x = 4/);
  expect(reveal.session.outcome).toBe('revealed');

  const next = await converse(child, [EQUATION, 'x = 4']);
  expect((await next.read()).session.outcome).toBe('solved_alone');
  expect(await children()).toMatchObject([{ aloneCount: 1, helpCount: 1 }]);
});

test('five wrong PINs lock the profile for fifteen minutes', async () => {
  const { parent, child } = await createFamily(backend);
  const { familyCode } = parent;
  const { children } = await ok(visitor.post('/child/lookup', { familyCode }));
  const tryPin = (pin) =>
    visitor.post('/child/signin', { familyCode, childId: children[0].id, pin });
  for (const pin of ['0001', '0002', '0003', '0004', '0005']) await tryPin(pin);

  const { error } = (await tryPin(child.pin)).body;
  expect([error.code, Math.ceil(error.retryAfterSeconds / 60)]).toEqual(['profile_locked', 15]);
});

test('Ukrainian mail arrives as it was written', async () => {
  const parent = await signInParent(backend, { locale: 'uk' });
  const code = lastCodeFor(backend, parent.email);
  const text = 'Ґудзик «Далі» зник 🙁\n.\nBcc: nobody@askling.test';
  await ok(parent.post('/support', { replyTo: parent.email, text }));

  const sender = { name: 'Askling', address: 'hello@askling.test' };
  expect(
    mailbox.received.filter((mail) => /[їґ]/i.test(mail.text) || mail.to === parent.email)
  ).toMatchObject([
    { sender, subject: `${code} — ваш код для Askling`, text: expect.stringContaining('Ваш код') },
    { to: 'support@askling.test', replyTo: parent.email, text: expect.stringContaining(text) },
  ]);
});

test('with no push service, the running jobs mail a safety alert', async () => {
  const chat = await chatOn(backend);
  model.next(turnJson({ safety: 'self_harm' }));
  await ok(chat.send(backend, message('I want to hurt myself')));
  const alert = await until(() => mailbox.received.filter(({ to }) => to === chat.parent.email)[1]);
  expect(alert.subject + alert.text).toContain('Mia');
});

test('nothing that the dev backend accepts works here', async () => {
  const parent = await signInParent(backend);
  const purchase = { productId: 'askling.family.monthly', receipt: `sandbox:${randomUUID()}` };
  const replies = await Promise.all([
    visitor.post('/auth/facebook', {
      accessToken: 'dev-facebook:olena',
      locale: 'en',
      timezone: 'UTC',
    }),
    parent.post('/billing/verify', { ...purchase, platform: 'ios' }),
    parent.post('/billing/verify', { ...purchase, platform: 'android' }),
    visitor.get('/dev/mail'),
    visitor.get('/dev/push/tab-1'),
  ]);
  expect(replies.map(({ status, code }) => `${status} ${code}`)).toEqual([
    ...Array(3).fill('503 not_configured'),
    ...Array(2).fill('404 not_found'),
  ]);
  expect((await ok(parent.get('/family'))).subscriptionStatus).toBe('trial');
});

test('the log names every request and holds nothing private, also when things fail', async () => {
  const words = 'my hamster Pumpkin';
  const parent = await signInParent(backend);
  const child = await addChild(parent, { name: 'Solomiya', pin: '7391' });
  const session = await converse(child, [EQUATION, words]);

  model.next(
    Response.json({ error: { message: words } }, { status: 400 }),
    completion(`{${words}`)
  );
  // MySQL quotes the value that it refuses, and the driver adds the whole statement.
  await deployment.sql(
    `ALTER TABLE messages ADD CONSTRAINT fault CHECK (text <> '${words} again')`
  );
  const failures = [
    await session.say(words),
    await session.say(words),
    await session.say(`${words} again`),
    await visitor.post('/auth/email/start', { email: 'pumpkin@nowhere.invalid', locale: 'en' }),
    await visitor.post('/child/signin', { familyCode: parent.familyCode, pin: child.pin }),
    await child.get(`/${words}?token=${child.token}`),
  ];
  await deployment.sql('ALTER TABLE messages DROP CONSTRAINT fault');
  expect(failures.map(({ status }) => status)).toEqual([502, 502, 500, 503, 400, 404]);

  for (const { status, body } of failures) {
    const line = await until(() => backend.output.find((l) => l.includes(body.error.requestId)));
    expect(JSON.parse(line)).toMatchObject({ status });
  }
  const lines = backend.output.map((line) => JSON.parse(line)).filter(({ url }) => !url);
  expect(lines.filter(({ route, requestId }) => route && !requestId)).toEqual([]);

  // Ids and numbers could hold a PIN's digits by chance.
  const text = JSON.stringify(lines, (name, value) =>
    typeof value === 'number' || /id$|^hostname$/i.test(name) ? undefined : value
  );
  const secrets = [
    ...['Pumpkin', 'pumpkin', '2x+3', child.name, child.pin, child.token, '127.0.0.1'],
    ...[parent.email, parent.token, parent.familyCode, lastCodeFor(backend, parent.email)],
  ];
  expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
});
