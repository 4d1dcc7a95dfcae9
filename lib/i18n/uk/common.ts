import { OUTCOME_NAMES } from '@/schemas/notifications';
import { SUBJECT_NAMES } from '@/schemas/subjects';

import type { Ukrainian } from '../ukrainian';

export const common: Ukrainian<'common'> = {
  back: 'Назад',
  cancel: 'Скасувати',
  close: 'Закрити',
  delete: 'Видалити',
  retry: 'Спробувати ще раз',
  save: 'Зберегти',
  signOut: 'Вийти',
  decrease: 'Зменшити: {{label}}',
  increase: 'Збільшити: {{label}}',
  loading: 'Завантаження',
  loadFailed: 'Не вдалося завантажити',
  pageFailed: 'Сторінка не відкрилася. Спробуйте ще раз.',
  settingsFailed: 'Налаштування не відкрилися. Askling можна знайти в налаштуваннях пристрою.',
  offline: { title: 'Немає інтернету', message: 'Надсилання поки не працює.' },
  notSaved: {
    title: 'Чекаємо на інтернет',
    message: 'Досить увімкнути Wi-Fi чи мобільні дані, і все завантажиться саме.',
  },
  crash: {
    title: 'Щось пішло не так',
    message: 'Усе збережене на місці. Варто відкрити цей екран ще раз.',
  },
  notFound: {
    title: 'Тут нічого немає',
    message: 'В Askling немає такої сторінки.',
    home: 'На початок',
  },
  discard: {
    title: 'Вийти без збереження?',
    message: 'Зміни буде втрачено.',
    confirm: 'Не зберігати',
    keep: 'Редагувати далі',
  },
  outcomes: OUTCOME_NAMES.uk,
  subjects: SUBJECT_NAMES.uk,
  time: {
    today: 'сьогодні',
    yesterday: 'учора',
    daysAgo_one: '{{count}} день тому',
    daysAgo_few: '{{count}} дні тому',
    daysAgo_many: '{{count}} днів тому',
    daysAgo_other: '{{count}} дня тому',
    hours: '{{hours}}\u00A0год',
    minutes: '{{minutes}}\u00A0хв',
  },
};
