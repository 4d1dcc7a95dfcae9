import type { Ukrainian } from '../ukrainian';

export const summary: Ukrainian<'summary'> = {
  title: 'Підсумки',
  thisWeek: 'Цей тиждень',
  earlier: 'Попередній тиждень',
  later: 'Наступний тиждень',
  sessions: 'Занять',
  minutes: 'Хвилин',
  alone: 'Самостійно',
  byChild: 'Хто займався',
  bySubject: 'За предметами',
  share: 'Частка занять за тиждень',
  noSessions: 'Занять не було',
  chart: {
    title: 'Як завершилися заняття',
    total: 'усього',
    note: 'Це не оцінки. Просити підказку — теж частина навчання.',
  },
  change: {
    title: 'Зміни за тиждень',
    figures: 'Було {{before}}, стало {{now}}',
    still: 'Як і раніше, {{now}}',
    same: 'Без змін',
    unfinished: 'Цей тиждень іще триває.',
  },
  neededHelp: {
    title: 'Де знадобилася допомога',
    note: 'Найскладніші запитання тижня. Їх варто розібрати разом.',
  },
  notYet: {
    title: 'Цього тижня занять ще не було',
    message: 'Підсумки з’являться, щойно дитина завершить заняття.',
    action: 'До списку дітей',
  },
  quietWeek: {
    title: 'Тихий тиждень',
    message: 'Того тижня не було завершених занять.',
    action: 'До поточного тижня',
  },
};
