/** The result of a device call that returns nothing but may fail. */
export type Outcome = { status: 'done' } | { status: 'failed' };
