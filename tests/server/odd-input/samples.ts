import { randomInt, randomUUID } from 'node:crypto';
import { converse, createFamily, lastCodeFor, ok, uniqueEmail } from '../support/index.ts';
import { addPhoto } from '../support/photos.ts';

/** A family with one of everything, and valid requests about it. */
export async function furnish(backend) {
  const { parent, child } = await createFamily(backend);
  const { id: subjectId } = await ok(parent.post('/subjects', { name: 'Algebra' }));
  const imageKey = await addPhoto(child);
  const { id: sessionId, read } = await converse(child, ['2x+3=11, find x', 'x = 5', 'x = 6']);
  const messageId = (await read()).messages[1].id;
  const { familyCode } = parent;
  const device = { locale: 'uk', timezone: 'Europe/Kyiv' };

  const childFields = () => ({
    name: 'Leo',
    pin: String(randomInt(5000, 10_000)),
    attemptLimit: 3,
    grade: 5,
  });
  async function emailProof() {
    const email = uniqueEmail();
    await ok(backend.visitor.post('/auth/email/start', { email, locale: 'en' }));
    return { email, code: lastCodeFor(backend, email) };
  }

  const fields = {
    'POST /auth/email/start': () => ({ email: uniqueEmail(), locale: 'uk' }),
    'POST /auth/email/verify': async () => ({ ...(await emailProof()), ...device }),
    'POST /auth/facebook': () => ({ accessToken: 'dev-facebook:olena', ...device }),
    'POST /child/lookup': () => ({ familyCode }),
    'POST /child/signin': () => ({ familyCode, childId: child.id, pin: child.pin }),
    'PATCH /family': () => ({
      displayName: 'Olena',
      inactivityDays: 3,
      notifyWeekly: true,
      ...device,
    }),
    'POST /family/email': emailProof,
    'POST /children': childFields,
    'PATCH /children/:id': childFields,
    'POST /subjects': () => ({ name: randomUUID().slice(0, 8) }),
    'PATCH /subjects/:id': () => ({ name: 'Music', hidden: false }),
    'PATCH /me': () => ({ lessonLanguage: 'pl' }),
    'POST /sessions': () => ({ subjectId, lessonLanguage: 'uk', region: 'UA' }),
    'POST /sessions/:id/messages': () => ({
      id: randomUUID(),
      text: 'Why?',
      imageKey,
      inputMode: 'photo',
    }),
    'GET /sessions': () => ({
      childId: child.id,
      subjectId,
      cursor: `2027-01-04T10:00:00Z_${sessionId}`,
    }),
    'GET /summary': () => ({ weekStart: '2027-01-04' }),
    'GET /legal/:page': () => ({ lang: 'uk' }),
    'POST /support': () => ({ replyTo: parent.email, text: 'Hello' }),
    'POST /reports': () => ({ sessionId, messageId, problem: 'wrong' }),
    'PUT /devices': () => ({ platform: 'ios', token: `tab-${randomUUID()}` }),
    'POST /billing/verify': () => ({
      platform: 'ios',
      productId: 'askling.family.monthly',
      receipt: `sandbox:${randomUUID()}`,
    }),
  };
  const ids = { children: child.id, subjects: subjectId, media: imageKey, legal: 'terms' };

  return {
    parent,
    child,
    /** The body or query of a valid call. A route that is not listed takes none. */
    fieldsFor: async (route) => (await fields[route]?.()) ?? {},
    idFor: (route) => ids[route.split('/')[1]] ?? sessionId,
  };
}
