export const summary = {
  title: 'Summary',
  thisWeek: 'This week',
  earlier: 'Previous week',
  later: 'Next week',
  sessions: 'Sessions',
  minutes: 'Minutes',
  alone: 'Solved alone',
  byChild: 'By child',
  bySubject: 'By subject',
  share: 'Share of the week’s sessions',
  noSessions: 'No sessions',
  chart: {
    title: 'How sessions ended',
    total: 'in all',
    note: 'These aren’t grades. Asking for a hint is part of learning.',
  },
  change: {
    title: 'Since the week before',
    figures: 'From {{before}} to {{now}}',
    still: 'Still {{now}}',
    same: 'No change',
    unfinished: 'This week isn’t over yet.',
  },
  neededHelp: {
    title: 'Needed help with',
    note: 'The week’s hardest questions, worth going over together.',
  },
  notYet: {
    title: 'Nothing yet this week',
    message: 'The summary fills in as your children finish their sessions.',
    action: 'Go to Children',
  },
  quietWeek: {
    title: 'A quiet week',
    message: 'Nobody finished a session that week.',
    action: 'See the current week',
  },
} as const;
