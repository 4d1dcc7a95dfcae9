import { MIA, renderApp } from '@/tests/app/render-app';

export const MATHS = { id: 'maths', key: 'mathematics', name: 'Mathematics' };

export const PROFILE = { ...MIA, grade: null, lessonLanguage: null, openSession: null };

export const session = (changes = {}) => ({
  id: 'one',
  status: 'active',
  outcome: null,
  attemptCount: 0,
  attemptLimit: 2,
  hintLevel: 0,
  canReveal: false,
  ...changes,
});

export const message = (role, text, changes = {}) => ({
  id: text,
  role,
  text,
  imageKey: null,
  inputMode: 'text',
  judged: null,
  flagged: false,
  safety: 'ok',
  language: 'en',
  hintLevel: null,
  solution: null,
  createdAt: '2027-01-07T16:00:00.000Z',
  ...changes,
});

/** Answers any message with this reply. */
export const turn =
  (reply, changes = {}, judged = 'not_attempt') =>
  ({ id, text }) => ({
    reply,
    judged,
    session: session(changes),
    messages: [message('child', text, { id }), message('tutor', reply)],
  });

export const transcript = (changes = {}, later = []) => ({
  session: { ...session(changes), subject: MATHS },
  messages: [message('child', '2x+3=11'), message('tutor', 'What is added to 2x?'), ...later],
});

export const openAsChild = (url, replies = {}, options = {}) =>
  renderApp(url, {
    as: 'child',
    replies: {
      'GET /me': PROFILE,
      'GET /subjects': { subjects: [MATHS, { id: 'chess', key: null, name: 'Chess' }] },
      'GET /sessions/one': transcript(),
      'POST /sessions': session(),
      ...replies,
    },
    ...options,
  });
