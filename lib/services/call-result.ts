/** The result of a device call that returns nothing but may fail. */
export type CallResult = { status: 'done' } | { status: 'failed' };
