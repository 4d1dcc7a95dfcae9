import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';

import { signOut } from '@/state/sign-in';
import { openAsParent } from '@/tests/app/as-parent';
import { idOf } from '@/tests/app/dashboard-data';
import { fakeServices } from '@/tests/app/fake-services';
import { returnToApp, tap } from '@/tests/app/gestures';
import { renderApp } from '@/tests/app/render-app';

const TOKEN = { platform: 'ios', token: 'device-token' };
const INVITATION = 'Know how homework went';

function allowed() {
  const services = fakeServices();
  services.push.getPermission.mockResolvedValue('granted');
  return services;
}

test('permission is asked only when the parent wants it, and the token follows', async () => {
  const { push } = (await openAsParent('/parent')).services;
  expect(await screen.findByText(INVITATION)).toBeOnTheScreen();
  expect(push.requestPermission).not.toHaveBeenCalled();
  expect(push.getToken).not.toHaveBeenCalled();

  push.getPermission.mockResolvedValue('granted');
  await tap('Turn on notifications');
  await waitFor(() => expect(push.register).toHaveBeenCalledWith(TOKEN));
  expect(screen.queryByText(INVITATION)).toBeNull();
});

test('a family without children is not invited yet', async () => {
  await openAsParent('/parent', { replies: { 'GET /children': { children: [] } } });
  await screen.findByText('Add your first child');
  expect(screen.queryByText(INVITATION)).toBeNull();
});

test('a failed registration is made up for, and a replaced token is sent', async () => {
  const services = allowed();
  const { push } = services;
  push.getToken.mockResolvedValueOnce({ status: 'unavailable' });
  await openAsParent('/parent', { services });
  await waitFor(() => expect(push.getToken).toHaveBeenCalled());
  await returnToApp();

  const replaced = { ...TOKEN, token: 'replaced' };
  await act(() => push.onTokenChange.mock.lastCall[0](replaced));
  expect(push.register.mock.calls).toEqual([[TOKEN], [replaced]]);
});

test.each([
  ['denied', 'granted', { registered: true, withdrawn: false }],
  ['granted', 'denied', { registered: false, withdrawn: true }],
])(
  'going from %s to %s in the system’s settings sends only the new state',
  async (from, to, news) => {
    const services = fakeServices();
    const { push } = services;
    push.getPermission.mockResolvedValue(from);
    const { sent } = await openAsParent('/parent/settings', { services });
    const counts = () => [push.register.mock.calls.length, sent('DELETE /devices').length];
    await waitFor(() => expect(counts()).toContain(1));
    const before = counts();

    push.getPermission.mockResolvedValue(to);
    await returnToApp();
    await screen.findByText(to === 'granted' ? /are allowed/ : /are blocked/);
    const [registered, withdrawn] = counts().map((count, index) => count > before[index]);
    expect({ registered, withdrawn }).toEqual(news);
  }
);

test('a slow token holds nothing up, and is dropped after a sign-out', async () => {
  const services = allowed();
  const token = Promise.withResolvers();
  services.push.getToken.mockReturnValue(token.promise);
  await openAsParent('/parent', { services });
  expect(await screen.findByText('Mia')).toBeOnTheScreen();
  await waitFor(() => expect(services.push.getToken).toHaveBeenCalled());

  await act(() => signOut(services));
  await act(() => token.resolve({ status: 'ready', token: TOKEN }));
  expect(services.push.register).not.toHaveBeenCalled();
});

test.each([
  [{ kind: 'session_end', sessionId: idOf(1) }, `/parent/transcript/${idOf(1)}`],
  [{ kind: 'weekly', weekStart: '2026-03-02' }, '/parent/summary'],
  [{ kind: 'trial', sessionsLeft: 0 }, '/parent/subscription'],
])('a tap on %j that starts the app opens %s', async (target, path) => {
  const services = allowed();
  services.push.onTap.mockImplementationOnce((handler) => {
    handler(target);
    return () => {};
  });
  const { getPathname } = await openAsParent('/', { services });
  await waitFor(() => expect(getPathname()).toBe(path));
});

test('a child’s app follows no tap and registers nothing', async () => {
  const { services, getPathname } = await renderApp('/', { as: 'child', services: allowed() });
  await waitFor(() => expect(getPathname()).toBe('/child'));
  expect(services.push.onTap).not.toHaveBeenCalled();
  expect(services.push.getToken).not.toHaveBeenCalled();
});
