import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import '@/lib/i18n';
import { aMessage } from '@/tests/app/dashboard-data';

import { ChildMessage } from '../chat/ChildMessage';
import { TutorMessage } from '../chat/TutorMessage';
import { LoadingState } from '../feedback/LoadingState';
import { Notice } from '../feedback/Notice';
import { Sheet } from '../feedback/Sheet';
import { ToastHost } from '../feedback/ToastHost';
import { Stepper } from '../forms/Stepper';
import { TextField } from '../forms/TextField';

const spoken = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

test('toasts rise above the keyboard', async () => {
  useKeyboardState.mockImplementationOnce((select) => select({ isVisible: true, height: 336 }));
  await render(<ToastHost />);
  expect(StyleSheet.flatten(screen.root.props.style).bottom).toBeGreaterThan(336);
});

test('a tap outside a sheet closes it, unless it is the end of the double tap that opened it', async () => {
  jest.useFakeTimers();
  const onClose = jest.fn();
  await render(<Sheet visible title="Add a photo" onClose={onClose} />);
  const [outside] = screen.root.queryAll(({ props }) => props.tabIndex === -1);

  await act(() => jest.advanceTimersByTime(150));
  await fireEvent.press(outside);
  expect(onClose).not.toHaveBeenCalled();

  await act(() => jest.advanceTimersByTime(500));
  await fireEvent.press(outside);
  expect(onClose).toHaveBeenCalled();
});

test('a notice on several mounted screens is spoken once each time that it appears', async () => {
  const notices = [1, 2, 3].map((key) => <Notice key={key} tone="amber" message="Offline" />);
  await render(<>{notices}</>);
  expect(spoken()).toEqual(['Offline']);

  await screen.rerender(<></>);
  await screen.rerender(<>{notices}</>);
  expect(spoken()).toEqual(['Offline', 'Offline']);
});

test('a screen reader hears who spoke, what is wrong with a field, and that a screen is loading', async () => {
  await render(
    <>
      <ChildMessage reader="parent" name="Mia" message={aMessage(1)} />
      <TutorMessage reader="parent" message={aMessage(2, { role: 'tutor' })} />
      <TextField label="PIN" error="Use 4 digits" />
      <LoadingState />
    </>
  );
  expect(screen.getByHintText('Mia')).toHaveTextContent('Message 1');
  expect(screen.getByHintText('Tutor')).toHaveTextContent('Message 2');
  expect(screen.getByHintText('Use 4 digits')).toHaveAccessibleName('PIN');
  expect(screen.getByRole('progressbar')).toHaveAccessibleName(/Loading/);
});

test('a stepper’s new value is spoken where there are no live regions', async () => {
  await render(<Stepper label="Limit" value={1} min={1} max={10} onChange={jest.fn()} />);
  await fireEvent.press(screen.getByRole('button', { disabled: false }));
  expect(spoken()).toEqual(Platform.OS === 'ios' ? ['2'] : []);
});
