import type { Page } from '@playwright/test';

import type { DeviceCall, Switches } from '../../../dev/device/switchboard.ts';
import type { PushNotification } from '../../../lib/services/push.ts';

/** Changes how the device stand-ins answer. The page must already show the app. */
export function setDevice(page: Page, changes: Switches) {
  return page.evaluate((changes) => {
    const current = JSON.parse(sessionStorage.getItem('askling.device') ?? '{}');
    sessionStorage.setItem('askling.device', JSON.stringify({ ...current, ...changes }));
  }, changes);
}

export async function deviceCalls(page: Page, name: DeviceCall['call']) {
  const stored = await page.evaluate(() => sessionStorage.getItem('askling.device.calls'));
  const calls: DeviceCall[] = JSON.parse(stored ?? '[]');
  return calls.filter(({ call }) => call === name);
}

/** Delivers a notification that the backend didn't send. It shows only with permission. */
export function emitPush(page: Page, notification: PushNotification) {
  return page.evaluate(
    (detail) => void dispatchEvent(new CustomEvent('askling:push', { detail })),
    notification
  );
}

export function notificationBanners(page: Page) {
  return page.getByRole('region', { name: 'System notifications' }).getByRole('button');
}
