import type { Clock } from '../../clock.ts';
import { parseOptionalSettings, type Environment } from '../../settings.ts';
import { apnsSettingsSchema, createApns } from './apns.ts';
import type { PushChannels } from './channel.ts';
import { createFcm, fcmSettingsSchema } from './fcm.ts';

export function createPushChannels(environment: Environment, clock: Clock): PushChannels {
  const apns = parseOptionalSettings(apnsSettingsSchema, environment);
  const fcm = parseOptionalSettings(fcmSettingsSchema, environment);
  return { ios: apns && createApns(apns, clock), android: fcm && createFcm(fcm, clock) };
}
