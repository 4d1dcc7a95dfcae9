import type { Ukrainian } from '../ukrainian';

export const billing: Ukrainian<'billing'> = {};
