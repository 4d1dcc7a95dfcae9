import type { Device } from '../../../schemas/notifications.ts';
import type { Deps } from '../../deps.ts';
import type { Push, PushResult } from '../../gateways/push/channel.ts';

/** Stands for the parent's mailbox among the devices. No device token holds this character. */
export const BY_MAIL = '@';

export const recordAnswer = ({ db }: Deps, id: string, token: string, accepted: boolean) =>
  db.run('INSERT IGNORE INTO deliveries (notificationId, token, accepted) VALUES (?)', [
    [id, token, accepted],
  ]);

async function send(
  { push: channels, log }: Deps,
  device: Device,
  push: Push
): Promise<PushResult> {
  const channel = channels[device.platform];
  if (!channel) return { status: 'refused', reason: 'not set up' };
  const about = { notificationId: push.id, platform: device.platform };
  try {
    const result = await channel.send(device.token, push);
    if ('reason' in result) log.warn({ ...about, reason: result.reason }, 'push not accepted');
    return result;
  } catch (err) {
    log.warn({ ...about, err }, 'push not answered');
    return { status: 'retry', reason: 'no answer', waitMs: 0 };
  }
}

async function pushToDevice(deps: Deps, device: Device, push: Push) {
  const result = await send(deps, device, push);
  if (result.status === 'dead') {
    await deps.db.run('DELETE FROM devices WHERE token = ?', [device.token]);
  } else if (result.status !== 'retry') {
    await recordAnswer(deps, push.id, device.token, result.status === 'accepted');
  }
  return result;
}

/**
 * Sends to each of the family's devices that has not yet answered for this notification.
 * `waits` has an entry for each that is worth another try: the pause that its service asks for.
 */
export async function pushToDevices(deps: Deps, familyId: string, push: Push) {
  const devices = await deps.db.all<Device>(
    `SELECT platform, token FROM sign_ins JOIN devices ON signInHash = tokenHash
     WHERE familyId = ? AND expiresAt > ?`,
    [familyId, deps.clock.now()]
  );
  const earlier = await deps.db.all<{ token: string; accepted: boolean }>(
    'SELECT token, accepted FROM deliveries WHERE notificationId = ?',
    [push.id]
  );
  const results = await Promise.all(
    devices
      .filter((device) => !earlier.some(({ token }) => token === device.token))
      .map((device) => pushToDevice(deps, device, push))
  );
  return {
    isReached:
      earlier.some(({ accepted }) => accepted) ||
      results.some(({ status }) => status === 'accepted'),
    wasMailed: earlier.some(({ token }) => token === BY_MAIL),
    waits: results.flatMap((result) => (result.status === 'retry' ? result.waitMs : [])),
  };
}
