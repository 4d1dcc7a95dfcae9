import type { Push, PushChannel, PushChannels } from '../../backend/gateways/push/channel.ts';

/** Takes the place of APNs and FCM: keeps what was sent to a token until its device asks. */
export function createPushRelay() {
  const waiting = new Map<string, Omit<Push, 'id'>[]>();

  const channel: PushChannel = {
    send(token, { title, body, target }) {
      waiting.set(token, [...(waiting.get(token) ?? []), { title, body, target }]);
      return Promise.resolve({ status: 'accepted' });
    },
  };

  return {
    channels: { ios: channel, android: channel } satisfies PushChannels,
    drain(token: string) {
      const notifications = waiting.get(token) ?? [];
      waiting.delete(token);
      return notifications;
    },
  };
}
