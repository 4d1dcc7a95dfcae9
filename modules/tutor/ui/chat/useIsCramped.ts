import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const ROOM_FOR_EXTRAS = 560;

/** True while the keyboard leaves room for little more than the tutor's question and the field. */
export function useIsCramped(): boolean {
  const { height } = useWindowDimensions();
  const keyboard = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return keyboard > 0 && height - keyboard < ROOM_FOR_EXTRAS;
}
