import { DASHBOARD_REPLIES } from './dashboard-data';
import { FAMILY, renderApp } from './render-app';

/** The parent's app, on a backend that remembers changes to the family. */
export function openAsParent(url, { family = {}, replies = {}, ...options } = {}) {
  const saved = { ...FAMILY, ...family };
  return renderApp(url, {
    ...options,
    as: 'parent',
    replies: {
      ...DASHBOARD_REPLIES,
      'GET /family': () => saved,
      'PATCH /family': (changes) => Object.assign(saved, changes),
      ...replies,
    },
  });
}
