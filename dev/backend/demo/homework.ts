import type { SubjectKey } from '../../../schemas/subjects.ts';
import type { DemoChild } from './family.ts';

export const CUSTOM_SUBJECT = 'Maths club';
export const SENDS_PHOTO = Symbol('sends the worksheet');
export const SHOW_ME = Symbol('presses Show me');

export type Move = string | typeof SENDS_PHOTO | typeof SHOW_ME;
export type Homework = [daysAgo: number, subject: SubjectKey | typeof CUSTOM_SUBJECT, ...Move[]];

/** Only the children's side: the stand-in tutor replies, and the real rules decide each outcome. */
export const HOMEWORK: Record<DemoChild, Homework[]> = {
  Mia: [
    [33, 'mathematics', 'Solve 4x + 6 = 30', 'x = 9', 'x = 7', SHOW_ME],
    [31, 'geography', 'Which is the largest ocean?', 'the Atlantic', 'the Pacific'],
    [29, 'mathematics', 'Solve 5x − 4 = 31', 'Where do I start?', '35', 'x = 7'],
    [26, 'mathematics', 'What is 2/3 + 1/4?', '3/7', '3/12', SHOW_ME],
    [24, 'biology', 'Which organ pumps blood around the body?', 'the heart'],
    [22, 'mathematics', 'What is 1/2 + 2/5?', '3/7', '9/10'],
    [20, CUSTOM_SUBJECT, 'What is 18 + 6 × 4?', '96', '42'],
    [17, 'reading', 'Which literary device is in “as brave as a lion”?', 'metaphor', 'simile'],
    [15, 'mathematics', 'Solve 7x + 2 = 58', 'x = 8'],
    [13, 'geography', 'What is the capital of Australia?', 'Sydney', 'Melbourne', SHOW_ME],
    [12, 'mathematics', 'What is 3/4 − 1/6?', '7/12'],
    [10, 'chemistry', 'What is the chemical formula of water?', 'H2O'],
    [8, 'mathematics', 'Solve 3(x − 2) = 21', 'x = 7', 'x = 9'],
    [6, CUSTOM_SUBJECT, 'What is (14 − 5) × 12?', '108'],
    [5, 'biology', 'Which gas do plants take in for photosynthesis?', 'oxygen', 'carbon dioxide'],
    [3, 'mathematics', 'Solve 6x − 5 = 2x + 19', 'x = 3', 'x = 4', SHOW_ME],
    [2, 'mathematics', 'What is 5/6 + 1/3?', '7/6'],
    [1, 'physics', 'A car travels 120 km in 2 hours. What is its average speed?', '60 km/h'],
    [0, 'mathematics', SENDS_PHOTO, 'x = 8', '15', 'x = 5'],
  ],
  Leo: [
    [32, 'mathematics', 'What is 8 + 7?', '14', '15'],
    [27, 'english', 'What is the plural of “mouse”?', 'mouses', 'I don’t know', 'mice'],
    [25, 'mathematics', 'What is 23 + 19?', '32', '312', '41', SHOW_ME],
    [21, 'mathematics', 'What is 16 − 9?', '7'],
    [18, 'mathematics', 'What is 45 − 18?', 'I don’t know'],
    [14, 'mathematics', 'What is 36 + 27?', '53', '63'],
    [11, 'english', 'What is the past tense of “go”?', 'goed', 'went'],
    [9, 'mathematics', 'What is 5 × 4?', '20'],
    [7, 'mathematics', 'What is 52 − 27?', '35', '25'],
    [3, 'mathematics', 'What is 48 + 35?', '83'],
    [2, 'mathematics', 'What is 24 ÷ 3?', '6'],
    [1, 'mathematics', 'What is 6 × 3?', '16', '18'],
  ],
  Соломія: [
    [30, 'mathematics', 'Розв’яжи 9x − 7 = 4x + 28', 'x = 7'],
    [28, 'physics', 'Яка одиниця сили в СІ?', 'джоуль', 'ньютон'],
    [23, 'chemistry', 'Який хімічний символ золота?', 'Ag', 'Au'],
    [19, 'economics', 'Як називається загальне зростання цін?', 'інфляція'],
    [16, 'mathematics', 'Розв’яжи 2(x + 5) = 5x − 8', 'x = 2', 'x = 6'],
    [12, 'reading', 'Який художній засіб ужито у вислові «вітер шепоче»?', 'Не знаю', 'епітет'],
    [9, 'mathematics', 'Розв’яжи 8x + 3 = 3x − 17', 'x = −4'],
    [5, 'geography', 'Яка столиця Австралії?', 'Сідней', 'Мельбурн', 'Перт', SHOW_ME],
    [2, 'mathematics', 'Розв’яжи 4(x − 3) = 2x + 10', 'x = 11'],
  ],
};
