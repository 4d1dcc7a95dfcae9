import type { Ukrainian } from '../ukrainian';

export const notifications: Ukrainian<'notifications'> = {
  title: 'Сповіщення',
  note: 'Сповіщення про безпеку ввімкнено завжди.',
  noteWithMail:
    'Сповіщення про безпеку ввімкнено завжди. Якщо пристрій недоступний, ми напишемо вам на пошту.',
  turnOn: 'Увімкнути сповіщення',
  invitation: {
    title: 'Знайте, як минають заняття',
    message:
      'Повідомимо, коли заняття закінчиться, і негайно — якщо дитині потрібна ваша підтримка.',
  },
  device: {
    label: 'Цей пристрій',
    granted: 'Сповіщення дозволено',
    denied: 'Сповіщення заблоковано',
    undetermined: 'Сповіщення вимкнено',
    openSettings: 'Системні налаштування',
  },
  sessionEnd: { label: 'Кінець заняття', description: 'Предмет і результат' },
  weekly: { label: 'Підсумки тижня', description: 'Щопонеділка о\u00A008:00' },
  inactivity: {
    label: 'Перерва в навчанні',
    description: 'Коли дитина давно не займається',
    after: 'Сповіщати через',
    days_one: '{{count}} день без занять',
    days_few: '{{count}} дні без занять',
    days_many: '{{count}} днів без занять',
    days_other: '{{count}} дня без занять',
  },
};
