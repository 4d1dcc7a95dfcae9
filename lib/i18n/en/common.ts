import { OUTCOME_NAMES } from '@/schemas/notifications';
import { SUBJECT_NAMES } from '@/schemas/subjects';

export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  retry: 'Try again',
  save: 'Save',
  signOut: 'Sign out',
  decrease: 'Decrease: {{label}}',
  increase: 'Increase: {{label}}',
  loading: 'Loading',
  loadFailed: 'This didn’t load',
  pageFailed: 'The page didn’t open. Try again.',
  settingsFailed: 'Settings didn’t open. Find Askling in the device’s Settings app.',
  offline: { title: 'You’re offline', message: 'Reconnect to send anything.' },
  notSaved: {
    title: 'Waiting for the internet',
    message: 'Turn on Wi-Fi or mobile data, and this will load by itself.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved work is safe. Try opening this again.',
  },
  notFound: {
    title: 'There’s nothing here',
    message: 'This link doesn’t lead anywhere in Askling.',
    home: 'Go to the start',
  },
  discard: {
    title: 'Discard changes?',
    message: 'What you typed hasn’t been saved.',
    confirm: 'Discard',
    keep: 'Keep editing',
  },
  outcomes: OUTCOME_NAMES.en,
  subjects: SUBJECT_NAMES.en,
  time: {
    today: 'today',
    yesterday: 'yesterday',
    daysAgo_one: '{{count}} day ago',
    daysAgo_other: '{{count}} days ago',
    hours: '{{hours}}\u00A0h',
    minutes: '{{minutes}}\u00A0min',
  },
} as const;
