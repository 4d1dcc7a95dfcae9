import { PIN_LENGTH, PIN_TRIES } from '@/schemas/limits';

import type { Ukrainian } from '../ukrainian';

const UNTIL_THEN = 'Доти репетитор лише підказує.';

export const children: Ukrainian<'children'> = {
  title: 'Діти',
  greeting: '{{name}}, вітаємо!',
  welcome: 'Вітаємо в Askling',
  add: 'Додати дитину',
  totals: { sessions: 'Занять', alone: 'Самостійно', help: 'З допомогою' },
  counts: {
    alone: '{{alone}} самостійно',
    help: '{{help}} з допомогою',
    unfinished: '{{unfinished}} не завершено',
  },
  empty: {
    title: 'Додайте першу дитину',
    message:
      'Кожна дитина має профіль із власним PIN-кодом. Ви вирішуєте, скільки спроб потрібно, щоб відкрилася відповідь.',
  },
  card: {
    lastStudied: 'Останнє заняття: {{day}}',
    neverStudied: 'Занять ще не було',
    edit: 'Редагувати: {{name}}',
    locked: 'Заблоковано до {{time}}',
    lockAdvice: `PIN-код ${PIN_TRIES} разів введено неправильно. Задайте новий, щоб розблокувати зараз.`,
    recentDays: 'Останні 7 днів',
    sessions: 'Переглянути заняття',
    sessionsOf: 'Переглянути заняття: {{name}}',
  },
  guide: {
    title: 'Як дитині увійти',
    message:
      'Передайте їй цей пристрій або відкрийте Askling на її власному і введіть код родини {{code}}. Далі дитина вибере своє ім’я та введе PIN-код.',
  },
  handOver: {
    action: 'Передати дитині',
    title: 'Передати цей пристрій?',
    message:
      'Ви вийдете з акаунта на цьому пристрої, тож дитина не побачить ваших налаштувань і сповіщень. Вона вибере своє ім’я та введе PIN-код.',
    confirm: 'Вийти й передати',
  },
  form: {
    addTitle: 'Новий профіль',
    editTitle: 'Профіль дитини',
    profile: 'Ім’я та PIN-код',
    name: 'Ім’я',
    nameHint: 'Прізвище не потрібне.',
    pin: {
      label: 'PIN-код',
      hint: `${PIN_LENGTH} цифри, які дитина вводить, щоб увійти.`,
      again: 'PIN-код ще раз',
    },
    newPin: {
      label: 'Новий PIN-код',
      hint: 'Не заповнюйте, щоб лишити чинний. Новий PIN-код знімає блокування, а дитині доведеться увійти знову.',
      again: 'Новий PIN-код ще раз',
    },
    tutoring: 'Навчання',
    attemptLimit: 'Кількість спроб',
    attemptLimitHint_one: `Повна відповідь відкриється після {{count}} невдалої спроби. ${UNTIL_THEN}`,
    attemptLimitHint_few: `Повна відповідь відкриється після {{count}} невдалих спроб. ${UNTIL_THEN}`,
    attemptLimitHint_many: `Повна відповідь відкриється після {{count}} невдалих спроб. ${UNTIL_THEN}`,
    attemptLimitHint_other: `Повна відповідь відкриється після {{count}} невдалої спроби. ${UNTIL_THEN}`,
    grade: 'Клас (необов’язково)',
    gradeHint: 'Репетитор добере слова й приклади за віком.',
    noGrade: 'Не вказано',
    added: 'Профіль додано',
    saved: 'Зміни збережено',
  },
  remove: {
    action: 'Видалити профіль',
    title: 'Видалити профіль «{{name}}»?',
    message:
      'Разом із ним зникнуть усі заняття, повідомлення та фото дитини. Відновити їх не вийде.',
    done: 'Профіль видалено',
  },
  gone: {
    title: 'Цього профілю вже немає',
    message: 'Можливо, його видалили на іншому пристрої.',
    action: 'До списку дітей',
  },
};
