import { expect, test } from 'vitest';
import { backendForFile } from '../../../../tests/server/support/index.ts';

const backend = await backendForFile();
const read = async (path, headers = {}) =>
  (await fetch(`${backend.url}/legal/${path}`, { headers })).text();

test.each([
  ['privacy', 'Privacy notice', 'Політика конфіденційності'],
  ['terms', 'Terms of use', 'Умови користування'],
  ['deletion', 'Delete your account', 'Видалення акаунта'],
])('the %s page is whole in both languages, and names no other host', async (page, en, uk) => {
  const [english, ukrainian] = [await read(page), await read(`${page}?lang=uk`)];
  expect(english).toContain(`<h1>${en}</h1>`);
  expect(ukrainian).toContain(`<h1>${uk}</h1>`);
  expect(ukrainian.match(/<\w+/g)).toEqual(english.match(/<\w+/g));
  expect(english).toContain('mailto:support@askling.test');
  expect(english + ukrainian).not.toMatch(/\/\/|undefined|false/);
});

test.each([
  ['privacy', 'uk-UA,uk;q=0.9,en;q=0.8', 'uk'],
  ['privacy?lang=en', 'uk', 'en'],
  ['privacy?lang=xx', 'fr', 'en'],
])('%s in a browser that prefers %s is in %s', async (path, preferred, language) => {
  expect(await read(path, { 'Accept-Language': preferred })).toContain(`<html lang="${language}">`);
});

test('there are no other pages', async () => {
  expect((await backend.visitor.get('/legal/cookies')).code).toBe('not_found');
});
