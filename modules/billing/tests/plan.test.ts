import { expect, test } from '@jest/globals';

import { planOf } from '../logic/plan';

const NOW = new Date('2026-03-03T12:00:00Z');
const LATER = '2026-04-01T00:00:00.000Z';
const EARLIER = '2026-03-02T00:00:00.000Z';

test.each([
  ['trial', 0, null, { stage: 'trial', sessionsLeft: 15 }],
  ['trial', 14, null, { stage: 'trial', sessionsLeft: 1 }],
  ['trial', 15, null, { stage: 'trialOver' }],
  ['active', 15, LATER, { stage: 'active', renewsAt: LATER }],
  ['active', 15, EARLIER, { stage: 'renewing' }],
  ['expired', 5, EARLIER, { stage: 'expired' }],
  ['expired', 5, LATER, { stage: 'expired' }],
])(
  '%s, %i sessions used, paid until %s',
  (subscriptionStatus, trialSessionsUsed, subscriptionExpiresAt, plan) => {
    expect(planOf({ subscriptionStatus, trialSessionsUsed, subscriptionExpiresAt }, NOW)).toEqual(
      plan
    );
  }
);
