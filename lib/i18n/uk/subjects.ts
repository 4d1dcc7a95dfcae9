import type { Ukrainian } from '../ukrainian';

export const subjects: Ukrainian<'subjects'> = {};
