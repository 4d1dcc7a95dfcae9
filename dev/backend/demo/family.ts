export const DEMO_FAMILY = {
  email: 'demo@askling.test',
  displayName: 'Anna',
  code: 'ASK234',
  children: [
    { name: 'Mia', pin: '4821', grade: 7, attemptLimit: 2, lessonLanguage: 'en' },
    { name: 'Leo', pin: '1357', grade: 2, attemptLimit: 3, lessonLanguage: 'en' },
    { name: 'Соломія', pin: '2468', grade: 9, attemptLimit: 3, lessonLanguage: 'uk' },
  ],
} as const;

export type DemoChild = (typeof DEMO_FAMILY.children)[number]['name'];
