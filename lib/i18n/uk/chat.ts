import type { Ukrainian } from '../ukrainian';

// Children and parents both read these, so they need neither «ти» nor «ви».
export const chat: Ukrainian<'chat'> = {
  conversation: 'Розмова',
  you: 'Я',
  tutor: 'Репетитор',
  hints: {
    idea: 'Підказка 1 · Ідея',
    step: 'Підказка 2 · Наступний крок',
    example: 'Підказка 3 · Приклад',
  },
  steps: 'Крок за кроком',
  answer: 'Відповідь',
  caring: 'Допомога поруч',
  refused: 'З цим репетитор не допоможе',
  flagged: 'Потребує уваги',
  correct: 'Правильно',
  incorrect: 'Невдала спроба',
  dictated: 'Голосом',
  photo: {
    label: 'Фото',
    open: 'Відкрити фото',
    failed: 'Фото не завантажилося',
    zoomIn: 'Збільшити',
    zoomOut: 'Зменшити',
  },
  report: {
    open: 'Поскаржитися на відповідь',
    title: 'Що не так із цією відповіддю?',
    problems: {
      wrong: 'У ній є помилка',
      gave_answer: 'Вона видає розв’язок',
      unkind: 'Вона груба чи неприємна',
      other: 'Щось інше',
    },
    note: 'Команда Askling прочитає цю відповідь, щоб репетитор став кращим.',
    send: 'Надіслати скаргу',
    sent: 'Дякуємо! Ми все перевіримо.',
  },
};
