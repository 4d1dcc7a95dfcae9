import type { Ukrainian } from '../ukrainian';

export const auth: Ukrainian<'auth'> = {};
