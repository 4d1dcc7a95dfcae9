export const billing = {
  title: 'Subscription',
  status: { trial: 'Free trial', trialOver: 'Trial ended', active: 'Active', expired: 'Expired' },
  summary: {
    trial_one: '{{count}} of {{total}} free sessions left',
    trial_other: '{{count}} of {{total}} free sessions left',
    trialOver: 'No free sessions left',
    active: 'Renews on {{date}}, unless cancelled',
    renewing: 'Waiting for the store to confirm the renewal',
    expired: 'Your subscription has ended',
  },
  blocked:
    'Your children can’t start a new question until you subscribe. You can still read every transcript.',
  unlock: 'Unlock more sessions',
  purchase: 'Purchase',
  restore: 'Restore',
  subscribe: 'Subscribe',
  restorePurchase: 'Restore purchase',
  manage: 'Manage subscription',
  headline: 'Keep the questions coming',
  benefits: {
    sessions: { title: 'A tutor every day', text: 'Any subject, by text, photo or voice' },
    children: { title: 'One price for the family', text: 'Every child, on any device' },
    progress: { title: 'See how they think', text: 'Transcripts and weekly summaries' },
    noAds: { title: 'No ads, no ad tracking', text: 'Nothing to distract from homework' },
  },
  periods: {
    month: {
      name: 'Family, monthly',
      per: 'a month',
      terms:
        'Renews automatically at {{price}} a month, charged to your {{store}} account. Cancel there any time, at least 24 hours before it renews.',
    },
    year: {
      name: 'Family, yearly',
      per: 'a year',
      terms:
        'Renews automatically at {{price}} a year, charged to your {{store}} account. Cancel there any time, at least 24 hours before it renews.',
    },
  },
  noStore: {
    title: 'The store isn’t available',
    message: 'Without it we can’t show a price or take a payment on this device.',
  },
  setbacks: {
    cancelled: 'The purchase was cancelled. You haven’t been charged.',
    pending:
      'The store is waiting for approval or payment. Restore the purchase once it has gone through.',
    refused: 'The store refused the purchase. Check the payment method in your {{store}} account.',
    unavailable: 'The store can’t be reached, so nothing has changed. Try again later.',
    none: 'This {{store}} account has no Askling subscription to restore.',
  },
  held: {
    title: 'Your purchase is safe',
    message:
      'The store has it, but we couldn’t confirm it yet. There’s no need to pay again: we’ll try each time you open Askling.',
  },
  confirmed: 'Purchase confirmed',
  subscribed: {
    headline: 'Thank you for subscribing',
    title: 'Your subscription is active',
    message: 'Your children can ask away.',
    done: 'Done',
  },
} as const;
