import type { Ukrainian } from '../ukrainian';

export const transcripts: Ukrainian<'transcripts'> = {};
