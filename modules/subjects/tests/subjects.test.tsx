import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { openAsParent } from '@/tests/app/as-parent';
import { idOf, MATHEMATICS } from '@/tests/app/dashboard-data';
import { tap, type } from '@/tests/app/gestures';
import { refusal } from '@/tests/app/render-app';

const MUSIC = { id: idOf(1), key: null, name: 'Music', builtIn: false, hidden: true };
const subjects = [{ ...MATHEMATICS, builtIn: true, hidden: false }, MUSIC];

const openSubjects = (replies = {}, locale = 'en') =>
  openAsParent('/parent/subjects', {
    locale,
    replies: { 'GET /subjects': { subjects }, ...replies },
  });

test('built-in subjects are translated, and the family’s own are not', async () => {
  await openSubjects({}, 'uk');
  expect(await screen.findByRole('switch', { name: 'Математика' })).toBeChecked();
  expect(screen.getByRole('button', { name: /Music.*Приховано від дітей/ })).toBeOnTheScreen();
});

test('a refusal that is not about the name keeps it', async () => {
  await openSubjects({
    'POST /subjects': refusal('invalid_input', { reason: 'too_many_subjects' }),
  });
  await tap('Add a subject');
  await type('Subject name', 'Latin');
  await tap('Save');

  expect(await screen.findByText(/up to 50 subjects/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Subject name')).toHaveDisplayValue('Latin');
});

test('a subject that another device has deleted counts as deleted', async () => {
  const { getPathname } = await openSubjects({
    [`DELETE /subjects/${MUSIC.id}`]: refusal('not_found'),
  });
  await tap(/Music/);
  await tap('Delete subject');
  await tap('Delete');

  expect(await screen.findByText('Subject deleted')).toBeOnTheScreen();
  await waitFor(() => expect(getPathname()).toBe('/parent/subjects'));
});
