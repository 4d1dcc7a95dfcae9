import { randomUUID } from 'node:crypto';
import { createClient, ok } from './client.ts';

// `backend` is anything with a `url` and a `mailbox`: the dev backend or a production process.

export const uniqueEmail = () => `parent-${randomUUID().slice(0, 8)}@askling.test`;

export const lastCodeFor = (backend, email) =>
  backend.mailbox.received.findLast((mail) => mail.to === email)?.subject.match(/\d{6}/)?.[0];

export async function signInParent(
  backend,
  { email = uniqueEmail(), locale = 'en', timezone = 'Europe/London', consent = true } = {}
) {
  const visitor = createClient(backend.url);
  await ok(visitor.post('/auth/email/start', { email, locale }));
  const code = lastCodeFor(backend, email);
  const { token } = await ok(visitor.post('/auth/email/verify', { email, code, locale, timezone }));
  const parent = createClient(backend.url, token);
  if (consent) await ok(parent.post('/family/consent'));
  const { id: familyId, familyCode } = await ok(parent.get('/family'));
  return { ...parent, email, familyId, familyCode };
}

/** Adds a child and signs them in. */
export async function addChild(parent, { name = 'Mia', pin = '4821', ...fields } = {}) {
  const { id } = await ok(parent.post('/children', { name, pin, attemptLimit: 2, ...fields }));
  const signIn = { familyCode: parent.familyCode, childId: id, pin };
  const { token } = await ok(createClient(parent.url).post('/child/signin', signIn));
  return { ...createClient(parent.url, token), id, name, pin };
}

/** A consenting parent and Mia, whose PIN is 4821 and whose attempt limit is 2. */
export async function createFamily(backend, parentOptions = {}, childOptions = {}) {
  const parent = await signInParent(backend, parentOptions);
  return { parent, child: await addChild(parent, childOptions) };
}

/** An empty session. `subject` is a built-in key or a subject's id. */
export async function startSession(child, { subject = 'mathematics', ...fields } = {}) {
  const { subjects } = await ok(child.get('/subjects'));
  const subjectId = subjects.find(({ key }) => key === subject)?.id ?? subject;
  const { id } = await ok(child.post('/sessions', { subjectId, lessonLanguage: 'en', ...fields }));
  return {
    id,
    say: (text, extra = {}) =>
      child.post(`/sessions/${id}/messages`, {
        id: randomUUID(),
        text,
        inputMode: 'text',
        ...extra,
      }),
    reveal: () => child.post(`/sessions/${id}/reveal`),
    finish: () => child.post(`/sessions/${id}/finish`),
    read: () => ok(child.get(`/sessions/${id}`)),
  };
}

/** A session in which the child has sent these messages, the question first. */
export async function converse(child, messages = ['2x+3=11, find x'], options = {}) {
  const session = await startSession(child, options);
  for (const text of messages) await ok(session.say(text));
  return session;
}

export function uploadPhoto(child, bytes, type = 'image/jpeg') {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type }), 'photo');
  return child.post('/media', form);
}
