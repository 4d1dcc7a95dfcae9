import { notificationTargetSchema } from '../../../schemas/notifications.ts';
import { after, SECOND } from '../../clock.ts';
import type { Deps } from '../../deps.ts';
import type { Push } from '../../gateways/push/channel.ts';
import { backOff, forDueRows, type Claim } from '../../jobs/due-rows.ts';
import { compose, findRecipient, type Recipient } from './compose.ts';
import { BY_MAIL, pushToDevices, recordAnswer } from './push-to-devices.ts';
import { endOfQuietHours } from './quiet-hours.ts';
import { WORDING } from './wording.ts';

type Notification = Claim & { familyId: string; target: string; createdAt: Date };

/** About a day of tries. */
const MAX_TRIES = 30;
/** Rather than wait longer than this for another try at a phone, we send a mail. */
const PATIENCE = 30 * SECOND;

async function tryMail({ mailer, log }: Deps, to: Recipient & { email: string }, push: Push) {
  const { mailFooter, safetyMailFooter } = WORDING[to.locale];
  const footer = push.target.kind === 'safety' ? safetyMailFooter : mailFooter;
  const text = [push.title, push.body, footer].join('\n\n');
  try {
    await mailer.send({ to: to.email, subject: push.title, text });
    return true;
  } catch (err) {
    log.warn({ err }, 'notification not mailed');
    return false;
  }
}

/** Resolves to the time of the next try, if one is needed. */
async function deliver(deps: Deps, notification: Notification) {
  const { id, familyId, tries, createdAt } = notification;
  const target = notificationTargetSchema.parse(JSON.parse(notification.target));
  const recipient = await findRecipient(deps.db, familyId);
  const words = recipient && (await compose(deps, recipient, target, createdAt));
  if (!words) return undefined;

  const { timezone, email } = recipient;
  const morning = target.kind === 'inactivity' && endOfQuietHours(deps.clock.now(), timezone);
  if (morning) return morning;

  const push = { id, ...words, target };
  const { isReached, wasMailed, waits } = await pushToDevices(deps, familyId, push);
  const wait = Math.max(backOff(tries), ...waits);
  const nextTry = after(deps.clock.now(), wait);
  const nextPush = waits.length > 0 ? nextTry : undefined;
  // A phone can be muted and a mail can lie unread, so a safety alert goes both ways.
  const goesBothWays = target.kind === 'safety';
  const isPushEnough = !goesBothWays && (isReached || (nextPush && wait <= PATIENCE));
  if (isPushEnough || wasMailed || !email) return nextPush;

  if (!(await tryMail(deps, { ...recipient, email }, push))) return nextTry;
  await recordAnswer(deps, id, BY_MAIL, true);
  return goesBothWays ? nextPush : undefined;
}

export const deliverNotifications = forDueRows<Notification>(
  'notifications',
  async (deps, notification) => {
    const { id, tries } = notification;
    const isHopeless = tries > MAX_TRIES;
    if (isHopeless) deps.log.error({ notificationId: id }, 'notification given up');
    const dueAt = isHopeless ? undefined : await deliver(deps, notification);
    if (dueAt) await deps.db.run('UPDATE notifications SET dueAt = ? WHERE id = ?', [dueAt, id]);
    else await deps.db.run('DELETE FROM notifications WHERE id = ?', [id]);
  }
);
