export const MAX_NAME_LENGTH = 30;
export const MAX_SUBJECT_LENGTH = 40;
export const MAX_TEXT_LENGTH = 2000;

export const FAMILY_CODE_LENGTH = 6;
export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_MINUTES = 10;

export const PIN_LENGTH = 4;
export const PIN_TRIES = 5;
export const PIN_LOCK_MINUTES = 15;

export const ATTEMPT_LIMIT = { min: 1, max: 10, initial: 3 } as const;
export const GRADE = { min: 1, max: 12 } as const;
export const INACTIVITY_DAYS = { min: 2, max: 7, initial: 3 } as const;
export const MAX_HINT_LEVEL = 3;

export const TRIAL_SESSIONS = 15;
export const MAX_CHILDREN = 20;
export const MAX_CUSTOM_SUBJECTS = 50;

export const PHOTO = { maxBytes: 5 * 1024 * 1024, maxSide: 2048, maxPixels: 50_000_000 } as const;

/** Every whole number that a limit allows. */
export const valuesOf = ({ min, max }: { min: number; max: number }) =>
  Array.from({ length: max - min + 1 }, (_, step) => min + step);
