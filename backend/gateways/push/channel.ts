import type { NotificationTarget, Platform } from '../../../schemas/notifications.ts';
import { DAY } from '../../clock.ts';

/** A phone shows one banner for an `id`, however often it is sent. */
export type Push = { id: string; title: string; body: string; target: NotificationTarget };

/** `dead`: the token will never work again. `refused`: sending this again would not help. */
export type PushResult =
  | { status: 'accepted' | 'dead' }
  | { status: 'refused'; reason: string }
  | { status: 'retry'; reason: string; waitMs: number };

/** `send` rejects when the service gave no answer. */
export type PushChannel = { send(token: string, push: Push): Promise<PushResult> };

/** A channel is absent until its settings are given. */
export type PushChannels = Partial<Record<Platform, PushChannel>>;

/** How long Apple and Google keep a notification for a phone that is switched off. */
export const PUSH_LIFETIME = 3 * DAY;
