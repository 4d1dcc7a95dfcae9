import { randomInt } from 'node:crypto';
import { FAMILY_CODE_LENGTH } from '../../../schemas/limits.ts';
import { isDuplicate } from '../../db/database.ts';

// Without 0, O, 1, I and L, which a child would mix up.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const randomCode = () =>
  Array.from({ length: FAMILY_CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** Offers `save` random codes until it stores one that no other family has. */
export async function saveFreshCode(save: (familyCode: string) => Promise<unknown>) {
  try {
    await save(randomCode());
  } catch (error) {
    if (!isDuplicate(error)) throw error;
    await saveFreshCode(save);
  }
}
