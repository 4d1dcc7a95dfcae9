import type { Device } from '../../../schemas/notifications.ts';
import type { Deps } from '../../deps.ts';
import type { Push, PushResult } from '../../gateways/push/channel.ts';

async function send({ push: channels, log }: Deps, device: Device, push: Push): Promise<PushResult> {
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
    await deps.db.run('INSERT IGNORE INTO deliveries (notificationId, token, accepted) VALUES (?)', [
      [push.id, device.token, result.status === 'accepted'],
    ]);
  }
  return result;
}

/**
 * Sends to each of the family's devices that has not yet answered for this notification.
 * `waits` has an entry for each that is worth another try: the pause that its service asks for.
 */
export async function pushToDevices(deps: Deps, familyId: string, push: Push) {
  const devices = await deps.db.all<Device & { earlier: 'accepted' | 'refused' | null }>(
    `SELECT d.platform, d.token,
       CASE sent.accepted WHEN TRUE THEN 'accepted' WHEN FALSE THEN 'refused' END AS earlier
     FROM sign_ins s
     JOIN devices d ON d.signInHash = s.tokenHash
     LEFT JOIN deliveries sent ON sent.notificationId = ? AND sent.token = d.token
     WHERE s.familyId = ? AND s.expiresAt > ?`,
    [push.id, familyId, deps.clock.now()]
  );
  const results = await Promise.all(
    devices.filter(({ earlier }) => !earlier).map((device) => pushToDevice(deps, device, push))
  );
  return {
    isReached:
      devices.some(({ earlier }) => earlier === 'accepted') ||
      results.some(({ status }) => status === 'accepted'),
    waits: results.flatMap((result) => (result.status === 'retry' ? result.waitMs : [])),
  };
}
