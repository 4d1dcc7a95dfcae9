import type { Locale } from '../../../schemas/languages.ts';

export type Words = { title: string; body: string };

type Wording = {
  sessionEnd(child: string, subject: string, outcome: string): Words;
  safety(child: string): Words;
  inactivity(child: string, days: number): Words;
  weekly(week: { sessions: number; minutes: number; alone: number; withHelp: number }): Words;
  trialLow(sessionsLeft: number): Words;
  trialOver: Words;
  mailFooter: string;
  safetyMailFooter: string;
};

const english = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

const ukrainianPlurals = new Intl.PluralRules('uk');
function ukrainian(count: number, one: string, few: string, many: string) {
  const forms: Partial<Record<Intl.LDMLPluralRule, string>> = { one, few };
  return `${count} ${forms[ukrainianPlurals.select(count)] ?? many}`;
}

const en: Wording = {
  sessionEnd: (child, subject, outcome) => ({
    title: `${child}’s session has ended`,
    body: `${subject} · ${outcome}`,
  }),
  safety: (child) => ({
    title: `Please check on ${child}`,
    body: 'Something in a chat may point to self-harm. Read it in Askling and talk with your child soon. If they are in danger now, call the emergency services.',
  }),
  inactivity: (child, days) => ({
    title: `${child} hasn’t studied for ${english(days, 'day')}`,
    body: 'A good moment to ask how homework is going.',
  }),
  weekly: ({ sessions, minutes, alone, withHelp }) => ({
    title: 'Your weekly summary',
    body: sessions
      ? `${english(sessions, 'session')}, ${english(minutes, 'minute')}. Solved alone: ${alone}. With help: ${withHelp}.`
      : 'There were no sessions last week.',
  }),
  trialLow: (sessionsLeft) => ({
    title: `${english(sessionsLeft, 'free session')} left`,
    body: 'To keep studying after that, subscribe in Settings.',
  }),
  trialOver: {
    title: 'No free sessions left',
    body: 'Subscribe in Settings so that your children can ask new questions.',
  },
  mailFooter:
    'You got this by e-mail because Askling couldn’t reach your phone. You can manage notifications in the app’s Settings.',
  safetyMailFooter: 'Askling always sends a safety alert by e-mail too, whatever your settings.',
};

// A name stays in the nominative and takes no past-tense verb: both would need the child's gender.
const uk: Wording = {
  sessionEnd: (child, subject, outcome) => ({
    title: `${child}: заняття закінчилося`,
    body: `${subject} · ${outcome}`,
  }),
  safety: (child) => ({
    title: `${child} може потребувати вашої підтримки`,
    body: 'Дещо в розмові може свідчити про намір завдати собі шкоди. Прочитайте її в Askling і якнайшвидше поговоріть із дитиною. Якщо небезпека є просто зараз, телефонуйте до екстреної служби.',
  }),
  inactivity: (child, days) => ({
    title: `${child} не займається вже ${ukrainian(days, 'день', 'дні', 'днів')}`,
    body: 'Саме час запитати, як справи з домашніми завданнями.',
  }),
  weekly: ({ sessions, minutes, alone, withHelp }) => ({
    title: 'Підсумки тижня',
    body: sessions
      ? `${ukrainian(sessions, 'заняття', 'заняття', 'занять')}, ${ukrainian(minutes, 'хвилина', 'хвилини', 'хвилин')}. Самостійно: ${alone}. З допомогою: ${withHelp}.`
      : 'Минулого тижня занять не було.',
  }),
  trialLow: (sessionsLeft) => ({
    title: `Залишилося ${ukrainian(sessionsLeft, 'безкоштовне заняття', 'безкоштовні заняття', 'безкоштовних занять')}`,
    body: 'Щоб займатися й далі, оформіть підписку в налаштуваннях.',
  }),
  trialOver: {
    title: 'Безкоштовні заняття закінчилися',
    body: 'Оформіть підписку в налаштуваннях, щоб діти могли ставити нові запитання.',
  },
  mailFooter:
    'Ви отримали цей лист, бо Askling не вдалося надіслати сповіщення на ваш телефон. Керувати сповіщеннями можна в налаштуваннях застосунку.',
  safetyMailFooter:
    'Сповіщення про безпеку Askling завжди надсилає й поштою, незалежно від ваших налаштувань.',
};

export const WORDING: Record<Locale, Wording> = { en, uk };
