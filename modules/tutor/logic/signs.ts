import type { SubjectKey } from '@/schemas/subjects';

export const SIGNS = {
  equals: '=',
  plus: '+',
  minus: '−',
  times: '×',
  divide: '÷',
  fraction: '/',
  squared: '²',
  cubed: '³',
  power: '^',
  root: '√',
  open: '(',
  close: ')',
  percent: '%',
  pi: 'π',
  degree: '°',
  less: '<',
  greater: '>',
  lowTwo: '₂',
  lowThree: '₃',
  lowFour: '₄',
  arrow: '→',
} as const;

type SignName = keyof typeof SIGNS;

const ARITHMETIC = ['equals', 'plus', 'minus', 'times', 'divide', 'fraction'] as const;
const ALGEBRA = [...ARITHMETIC, 'squared', 'root', 'open', 'close', 'cubed', 'power'] as const;

const BY_SUBJECT: Partial<Record<SubjectKey, readonly SignName[]>> = {
  mathematics: [...ALGEBRA, 'percent', 'pi', 'degree', 'less', 'greater'],
  physics: [...ALGEBRA, 'degree', 'percent', 'pi'],
  chemistry: ['lowTwo', 'lowThree', 'lowFour', 'arrow', ...ARITHMETIC, 'open', 'close', 'degree'],
  biology: ['lowTwo', 'arrow', 'plus', 'times', 'percent', 'degree'],
  economics: ['percent', ...ARITHMETIC, 'open', 'close'],
};

/** The signs that a subject needs and a phone's keyboard hides, the most used first. */
export const signsFor = (subject: SubjectKey | null) => (subject && BY_SUBJECT[subject]) ?? [];
