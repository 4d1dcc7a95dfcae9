export const tutor = {} as const;
