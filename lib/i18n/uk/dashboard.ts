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
};
