/** JSON on one line, so that nothing a user typed can start a line of the system message. */
export const quote = (value: unknown) =>
  JSON.stringify(value).replace(/[\u0085\u2028\u2029]/g, '\\n');
