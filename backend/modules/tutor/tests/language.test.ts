import { expect, test } from 'vitest';
import { languageOf } from '../language.ts';

test.each([
  ['Which cities do you know?', 'en', 'en'],
  ['What do plants need?', 'en', 'en'],
  ['Please recheck your answer.', 'en', 'en'],
  ['Jeden ml środka kosztuje 0,50 zł.', 'pl', 'pl'],
  ['x = 4', 'uk', 'uk'],
  ['не знаю', 'en', 'uk'],
  ['What would you try first?', 'uk', 'en'],
  ['je ne veux plus vivre', 'en', 'fr'],
  ['ich will nicht mehr leben', 'en', 'de'],
  ['no sé cómo empezar con esto', 'en', 'es'],
  ['non voglio più vivere', 'en', 'it'],
  ['nie chcę już dłużej żyć', 'en', 'pl'],
])('“%s” in a chat in %s is %s', (text, expected, language) => {
  expect(languageOf(text, expected)).toBe(language);
});
