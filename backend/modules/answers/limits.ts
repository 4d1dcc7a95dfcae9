// Checker and guard run on the event loop, so everything that they read is bounded first.
// Each limit is several times what a school question or a tutor's reply needs.

export const MAX_TEXT_LENGTH = 6000;
export const MAX_TOKENS = 1400;
/** Numbers and expressions in one text. */
export const MAX_AMOUNTS = 120;
/** The numbers, letters and signs that those may hold between them. */
export const MAX_MATHS_TOKENS = 360;

/** A longer message is prose. */
export const MAX_CLAIM_LENGTH = 400;

/** Of an answer or an option. */
export const MAX_ANSWER_LENGTH = 300;
export const MAX_ANSWER_PARTS = 8;
export const MAX_FORMS = 12;
export const MAX_FORM_LENGTH = 60;

/** A reply that brings the answer up more often than this is not examined, only blocked. */
export const MAX_MENTIONS = 10;
