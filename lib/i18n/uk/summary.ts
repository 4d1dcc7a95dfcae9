import type { Ukrainian } from '../ukrainian';

export const summary: Ukrainian<'summary'> = {};
