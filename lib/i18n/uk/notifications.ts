import type { Ukrainian } from '../ukrainian';

export const notifications: Ukrainian<'notifications'> = {};
