import type { Ukrainian } from '../ukrainian';

export const chat: Ukrainian<'chat'> = {};
