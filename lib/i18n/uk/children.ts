import type { Ukrainian } from '../ukrainian';

export const children: Ukrainian<'children'> = {};
