import type { Ukrainian } from '../ukrainian';

export const dashboard: Ukrainian<'dashboard'> = {
  children: 'Діти',
  childrenWithAlerts_one: 'Діти, {{count}} сповіщення про безпеку',
  childrenWithAlerts_few: 'Діти, {{count}} сповіщення про безпеку',
  childrenWithAlerts_many: 'Діти, {{count}} сповіщень про безпеку',
  childrenWithAlerts_other: 'Діти, {{count}} сповіщення про безпеку',
  sessions: 'Заняття',
  summary: 'Підсумки',
  settings: 'Налаштування',
  sessionCount_one: '{{count}} заняття',
  sessionCount_few: '{{count}} заняття',
  sessionCount_many: '{{count}} занять',
  sessionCount_other: '{{count}} заняття',
};
