import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ApiError } from '@/lib/api';
import '@/lib/i18n';

import { ErrorBoundary } from '../feedback/ErrorBoundary';
import { QueryView } from '../feedback/QueryView';
import { Text } from '../Text';

async function renderQuery(state) {
  const query = { data: undefined, error: null, isPaused: false, refetch: jest.fn(), ...state };
  await render(
    <QueryView query={query} isEmpty={(names) => names.length === 0} empty={<Text>Nobody</Text>}>
      {(names) => <Text>{names.join()}</Text>}
    </QueryView>
  );
  return query;
}

test.each([
  ['an empty list', { data: [] }, 'Nobody'],
  ['nothing saved, offline', { isPaused: true }, 'Waiting for the internet'],
  ['a saved list, offline', { data: ['Mia'], isPaused: true }, 'Mia'],
  ['a failed refresh', { data: ['Mia'], error: new ApiError('timeout') }, 'Mia'],
  ['something since deleted', { data: ['Mia'], error: new ApiError('not_found') }, /deleted/],
])('a query with %s shows the right state', async (_, state, text) => {
  await renderQuery(state);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a failed load names its cause and can be tried again', async () => {
  const query = await renderQuery({
    error: new ApiError('rate_limited', { retryAfterSeconds: 61 }),
  });
  expect(screen.getByText('Too many tries. Try again in 2 minutes.')).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(query.refetch).toHaveBeenCalled();
});

test('a screen that threw can be opened again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('Broken');
    return <Text>Mended</Text>;
  }
  await renderRouter({ index: { default: Fragile, ErrorBoundary } });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  broken = false;
  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
});
