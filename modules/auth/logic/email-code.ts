/** The six digits of a code, also when a sentence of the mail was pasted along with them. */
export function findEmailCode(text: string): string | undefined {
  return /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/.exec(text)?.slice(1).join('');
}
