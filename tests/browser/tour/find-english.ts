import { LANGUAGE_NAMES } from '../../../modules/tutor/logic/lesson-languages.ts';

const SAME_IN_UKRAINIAN = [
  ...['Askling', 'Facebook', 'facebook.com', 'App Store', 'Google Play', 'PIN', 'Wi-Fi', 'ZIP'],
  ...Object.entries(LANGUAGE_NAMES).flatMap(([code, name]) => [name, code.toUpperCase()]),
  // The helpline follows the device's country, and the tests' device is British.
  'Childline',
  // The stand-in for the phone's own banners, which is no part of the app.
  'System notifications',
];
const EMAIL_ADDRESS = /\S+@\S+/g;
// A single letter is an unknown in an equation.
const LATIN_WORD = /[a-z]{2}/i;

/** What families wrote themselves, which is never translated and may be shortened. */
export async function familiesOwnWords({ db }): Promise<string[]> {
  const columns = await Promise.all(
    [
      'SELECT name AS words FROM children',
      'SELECT name AS words FROM subjects WHERE builtInKey IS NULL',
      'SELECT displayName AS words FROM parents',
      'SELECT familyCode AS words FROM families',
      'SELECT question AS words FROM sessions',
    ].map((query) => db.all(query))
  );
  return columns.flat().flatMap(({ words }) => words || []);
}

function readTextsAndLabels() {
  return [...document.body.querySelectorAll(':not(script, style, noscript)')].flatMap((element) => [
    ...[...element.childNodes].flatMap((node) => (node instanceof Text ? node.data : [])),
    ...['aria-label', 'placeholder', 'alt', 'title'].flatMap(
      (name) => element.getAttribute(name) ?? []
    ),
  ]);
}

/** Every text or label on the page with a Latin word that has no right to be there. */
export async function findEnglish(page, ownWords: string[]) {
  const allowed = [...ownWords, ...SAME_IN_UKRAINIAN].toSorted((a, b) => b.length - a.length);
  const excused = new RegExp(allowed.map(RegExp.escape).join('|'), 'g');
  const texts: string[] = await page.evaluate(readTextsAndLabels);
  return texts.filter((text) =>
    LATIN_WORD.test(text.replace(/\s/g, ' ').replace(EMAIL_ADDRESS, '').replace(excused, ' '))
  );
}
