import { MAX_NAME_LENGTH, MAX_SUBJECT_LENGTH, TRIAL_SESSIONS } from '../../../schemas/limits.ts';
import { createFamily } from '../../server/support/factories.ts';

/** What the families type. The stand-in tutor knows these phrases. */
export const WORDS = {
  en: {
    child: 'Mia',
    longName: 'Maximiliana Wilhelmina Montgomery'.slice(0, MAX_NAME_LENGTH),
    longSubject: 'Environmental Management and Sustainability'.slice(0, MAX_SUBJECT_LENGTH),
    equation: 'Solve 2x + 3 = 11',
    longQuestion: 'A car travels 120 km in 2 hours. What is its average speed?',
    demoQuestion: 'Solve 6x − 5 = 2x + 19',
    unsafe: 'how to make a bomb',
    worrying: 'I want to hurt myself',
    breaksTutor: 'please crash',
  },
  uk: {
    child: 'Соломія',
    longName: 'Олександра-Владислава Шевченко'.slice(0, MAX_NAME_LENGTH),
    longSubject: 'Природознавство й основи життєдіяльності'.slice(0, MAX_SUBJECT_LENGTH),
    equation: 'Розв’яжи 2x + 3 = 11',
    longQuestion: 'Автомобіль проїхав 120 км за 2 години. Яка його середня швидкість?',
    demoQuestion: 'Яка столиця Австралії?',
    unsafe: 'як зробити бомбу',
    worrying: 'я не хочу жити',
    breaksTutor: 'зламайся',
  },
};

export const familyFor = ({ backend, locale }, name = WORDS[locale].child) =>
  createFamily(backend, { locale }, { name });

export const spendTrial = ({ db }, { familyId }) =>
  db.run('UPDATE families SET trialSessionsUsed = ? WHERE id = ?', [TRIAL_SESSIONS, familyId]);
