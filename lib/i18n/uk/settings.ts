import type { Ukrainian } from '../ukrainian';

export const settings: Ukrainian<'settings'> = {};
