import { MINUTE, SECOND } from '../clock.ts';
import { recheckPurchases } from '../modules/billing/recheck.ts';
import { abandonUnsentPhotos, removeOwnerlessPhotos } from '../modules/media/sweep.ts';
import { deliverNotifications } from '../modules/notifications/deliver.ts';
import { reportLapses } from '../modules/notifications/inactivity.ts';
import { closeWeeks } from '../modules/notifications/weekly.ts';
import { abandonIdleSessions } from '../modules/sessions/abandon-idle.ts';
import { forgetExpired } from './forget-expired.ts';
import type { Job } from './scheduler.ts';

export const JOBS: Job[] = [
  { name: 'forget expired', everyMs: 10 * MINUTE, run: forgetExpired },
  { name: 'abandon idle sessions', everyMs: 5 * SECOND, run: abandonIdleSessions },
  { name: 'abandon unsent photos', everyMs: 10 * MINUTE, run: abandonUnsentPhotos },
  { name: 'remove ownerless photos', everyMs: SECOND, run: removeOwnerlessPhotos },
  { name: 're-check purchases', everyMs: 5 * SECOND, run: recheckPurchases },
  { name: 'report lapses', everyMs: MINUTE, run: reportLapses },
  { name: 'close weeks', everyMs: 5 * SECOND, run: closeWeeks },
  // Last, so that one pass through this list also sends what the others put in the outbox.
  { name: 'deliver notifications', everyMs: SECOND, run: deliverNotifications },
];
