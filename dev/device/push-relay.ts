import { z } from 'zod';

import { API_URL } from '@/lib/api';
import type { PushNotification } from '@/lib/services';
import { notificationTargetSchema } from '@/schemas/notifications';

const POLL_MS = 1000;

const notificationSchema = z.object({
  title: z.string(),
  body: z.string(),
  target: notificationTargetSchema,
});
const relayedSchema = z.object({ notifications: z.array(notificationSchema) });

async function collect(token: string) {
  try {
    const response = await fetch(`${API_URL}/dev/push/${token}`);
    return relayedSchema.parse(await response.json()).notifications;
  } catch {
    // The relay keeps them for a poll that gets through.
    return [];
  }
}

/** Delivers what the dev backend sent to this tab's token, and what a test emits. */
export function listenForPushes(
  currentToken: () => string | undefined,
  deliver: (notification: PushNotification) => void
) {
  async function poll() {
    const token = currentToken();
    const notifications = token && navigator.onLine ? await collect(token) : [];
    setTimeout(() => void poll(), POLL_MS);
    notifications.forEach(deliver);
  }
  void poll();

  addEventListener('askling:push', (event) => {
    if (event instanceof CustomEvent) deliver(notificationSchema.parse(event.detail));
  });
}
