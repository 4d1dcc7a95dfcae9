export const notifications = {
  title: 'Notifications',
  note: 'Safety alerts are always on.',
  noteWithMail: 'Safety alerts are always on. We e-mail you whenever we can’t reach a device.',
  turnOn: 'Turn on notifications',
  invitation: {
    title: 'Know how homework went',
    message: 'We’ll tell you when a session ends, and at once if your child may need you.',
  },
  device: {
    label: 'This device',
    granted: 'Notifications are allowed',
    denied: 'Notifications are blocked',
    undetermined: 'Notifications are off',
    openSettings: 'Open system settings',
  },
  sessionEnd: { label: 'Finished sessions', description: 'The subject and how it went' },
  weekly: { label: 'Weekly summary', description: 'Mondays at 08:00' },
  inactivity: {
    label: 'Inactivity alerts',
    description: 'When a child stops studying',
    after: 'Alert me after',
    days_one: '{{count}} day without study',
    days_other: '{{count}} days without study',
  },
} as const;
