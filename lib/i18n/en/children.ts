import { PIN_LENGTH, PIN_TRIES } from '@/schemas/limits';

export const children = {
  title: 'Children',
  greeting: 'Hello, {{name}}',
  welcome: 'Welcome to Askling',
  add: 'Add child',
  totals: { sessions: 'Total sessions', alone: 'Solved alone', help: 'With help' },
  counts: {
    alone: '{{alone}} alone',
    help: '{{help}} with help',
    unfinished: '{{unfinished}} not finished',
  },
  empty: {
    title: 'Add your first child',
    message:
      'Each child gets a profile with their own PIN. You decide how many attempts come before the answer.',
  },
  card: {
    lastStudied: 'Last studied {{day}}',
    neverStudied: 'Hasn’t studied yet',
    edit: 'Edit {{name}}',
    locked: 'Locked until {{time}}',
    lockAdvice: `The PIN was wrong ${PIN_TRIES} times. Set a new PIN to unlock it now.`,
    recentDays: 'Last 7 days',
    sessions: 'See sessions',
    sessionsOf: 'See sessions: {{name}}',
  },
  guide: {
    title: 'How a child signs in',
    message:
      'Hand this device over, or open Askling on theirs and enter the family code {{code}}. They pick their name and type their PIN.',
  },
  handOver: {
    action: 'Hand over to a child',
    title: 'Hand this device over?',
    message:
      'You’ll be signed out here, so your dashboard and notifications stay private. Your child then picks their name and types their PIN.',
    confirm: 'Sign out and hand over',
  },
  form: {
    addTitle: 'New child',
    editTitle: 'Edit profile',
    profile: 'Name and PIN',
    name: 'Name',
    nameHint: 'A first name or a nickname is enough.',
    pin: {
      label: 'PIN',
      hint: `${PIN_LENGTH} digits that your child types to sign in.`,
      again: 'Repeat PIN',
    },
    newPin: {
      label: 'New PIN',
      hint: 'Leave it empty to keep the current PIN. A new one signs your child out and clears a lock.',
      again: 'Repeat new PIN',
    },
    tutoring: 'Tutoring',
    attemptLimit: 'Attempt limit',
    attemptLimitHint_one:
      'The full answer unlocks after {{count}} wrong attempt. Until then the tutor gives only hints.',
    attemptLimitHint_other:
      'The full answer unlocks after {{count}} wrong attempts. Until then the tutor gives only hints.',
    grade: 'Grade (optional)',
    gradeHint: 'The tutor picks words and examples to suit it.',
    noGrade: 'Not set',
    added: 'Profile added',
    saved: 'Changes saved',
  },
  remove: {
    action: 'Delete profile',
    title: 'Delete {{name}}’s profile?',
    message: 'All their sessions, messages and photos go with it. This can’t be undone.',
    done: 'Profile deleted',
  },
  gone: {
    title: 'This profile is gone',
    message: 'It may have been deleted on another device.',
    action: 'See all children',
  },
} as const;
