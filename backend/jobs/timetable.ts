import { MINUTE } from '../clock.ts';
import { forgetExpired } from './forget-expired.ts';
import type { Job } from './scheduler.ts';

export const JOBS: Job[] = [{ name: 'forget expired', everyMs: 10 * MINUTE, run: forgetExpired }];
