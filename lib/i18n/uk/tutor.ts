import type { Ukrainian } from '../ukrainian';

export const tutor: Ukrainian<'tutor'> = {};
