import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

const ROOM_FOR_TOOLS_AND_KEYS = 375;

/** On a narrow phone, Photo and Speak fold away while the child types, to show more sign keys. */
export function useFoldedTools(besideKeys: boolean) {
  const narrow = useWindowDimensions().width < ROOM_FOR_TOOLS_AND_KEYS;
  const [typing, setTyping] = useState(false);
  return { folded: besideKeys && narrow && typing, setTyping };
}
