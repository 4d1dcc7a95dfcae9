const PLAIN_LETTERS: Record<string, string> = { ł: 'l', ß: 'ss', œ: 'oe' };

/** A word as it is compared: children leave out capitals, accents and apostrophes. */
export function fold(word: string): string {
  const lower = word.toLowerCase();
  // Italian "è" (is) differs from "e" (and) by its accent alone.
  if (lower === 'è' || /^[a-z]*$/.test(lower)) return lower;
  const plain = lower
    .normalize('NFD')
    .replace(/\p{M}|'(?=\p{L})/gu, '')
    .replace(/[łßœ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
  // Some keyboards, and n2words, put a Latin i into Ukrainian words.
  return /\p{Script=Cyrillic}/u.test(plain) ? plain.replaceAll('i', 'і') : plain;
}

export function foldWords(list: string): string[] {
  return list
    .split(/[\s-]+/)
    .filter(Boolean)
    .map(fold);
}
