export const dashboard = {
  children: 'Children',
  childrenWithAlerts_one: 'Children, {{count}} safety alert',
  childrenWithAlerts_other: 'Children, {{count}} safety alerts',
  sessions: 'Sessions',
  summary: 'Summary',
  settings: 'Settings',
  sessionCount_one: '{{count}} session',
  sessionCount_other: '{{count}} sessions',
} as const;
