import { z } from 'zod';

import { notificationTargetSchema } from '@/schemas/notifications';

import { tabValue } from './tab-storage';

// README.md, beside this file, says what each switch does.
const switchesSchema = z
  .strictObject({
    secureStore: z.literal('failed'),
    camera: z.enum(['cancelled', 'denied', 'unavailable', 'failed']),
    gallery: z.enum(['cancelled', 'denied', 'failed']),
    pendingPhoto: z.boolean(),
    speech: z.enum(['endless', 'silent', 'denied', 'restricted', 'unavailable', 'failed']),
    phrase: z.string(),
    readAloud: z.enum(['finished', 'unavailable', 'failed']),
    pushPermission: z.enum(['granted', 'denied', 'undetermined']),
    pushPrompt: z.literal('denied'),
    pushToken: z.literal('unavailable'),
    pendingTap: notificationTargetSchema,
    facebook: z.enum(['cancelled', 'unavailable', 'failed']),
    store: z.enum(['cancelled', 'pending', 'refused', 'unavailable']),
    links: z.literal('failed'),
    sharing: z.literal('failed'),
  })
  .partial();
export type Switches = z.infer<typeof switchesSchema>;

const deviceCallSchema = z.looseObject({
  call: z.enum(['listen', 'speak', 'notify', 'openSettings', 'openPage', 'haptics']),
});
export type DeviceCall = z.infer<typeof deviceCallSchema>;

const storedSwitches = tabValue('askling.device', switchesSchema);
const storedCalls = tabValue('askling.device.calls', z.array(deviceCallSchema));

export const switches = (): Switches => storedSwitches.read() ?? {};

export function setSwitches(changes: Switches) {
  storedSwitches.write({ ...switches(), ...changes });
}

/** Notes something that leaves no lasting trace on the page, so that a test can check it. */
export function recordCall(call: DeviceCall) {
  storedCalls.write([...(storedCalls.read() ?? []), call]);
}
