import { expect, test } from 'vitest';
import { hashSecret, matchesHash } from '../secret-hash.ts';

test('a hash matches only its own secret under its own key', () => {
  const stored = hashSecret('key', '4821');
  expect(matchesHash('key', '4821', stored)).toBe(true);
  expect(matchesHash('key', '4822', stored)).toBe(false);
  expect(matchesHash('another key', '4821', stored)).toBe(false);
});

test('one secret never hashes the same twice', () => {
  const digestOf = (stored) => stored.split(':')[1];
  expect(digestOf(hashSecret('key', '4821'))).not.toBe(digestOf(hashSecret('key', '4821')));
});
