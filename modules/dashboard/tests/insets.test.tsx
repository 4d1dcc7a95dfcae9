import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { openAsParent } from '@/tests/app/as-parent';
import { tap } from '@/tests/app/gestures';

const mockInsets = { top: 0, right: 0, bottom: 47, left: 0 };

jest.mock('react-native-safe-area-context', () => {
  const shipped = jest.requireActual('react-native-safe-area-context/jest/mock').default;
  return {
    ...shipped,
    SafeAreaProvider: (props) =>
      shipped.SafeAreaProvider({ ...props, initialMetrics: { insets: mockInsets } }),
  };
});

const clearsBar = (view) =>
  Boolean(view) &&
  (StyleSheet.flatten(view.props.style)?.paddingBottom === mockInsets.bottom ||
    clearsBar(view.parent));

test('the tab bar, and a sheet that covers it, both stay clear of the system’s bar', async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  await openAsParent('/parent/settings');
  expect(clearsBar(await screen.findByRole('tab', { name: /Settings/ }))).toBe(true);

  await tap(/^Language/);
  expect(clearsBar(screen.getByRole('radio', { name: 'Українська' }))).toBe(true);
});
