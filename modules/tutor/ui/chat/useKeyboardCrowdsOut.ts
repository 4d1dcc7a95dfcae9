import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const ROOM_NEEDED = { extras: 560, header: 280 };

/** On a small or sideways phone, these give way to the tutor's question and the composer. */
export function useKeyboardCrowdsOut(part: keyof typeof ROOM_NEEDED): boolean {
  const { height } = useWindowDimensions();
  const keyboard = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return keyboard > 0 && height - keyboard < ROOM_NEEDED[part];
}
