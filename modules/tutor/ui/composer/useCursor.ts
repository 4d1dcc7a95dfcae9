import { useCallback, useEffect, useRef, useState } from 'react';
import type { TextInputInstance, TextInputSelectionChangeEvent } from 'react-native';

import { insertSign, type Selection } from '../../logic/draft';

/** Lets keys outside a text field type at its cursor. Spread `field` on the field. */
export function useCursor(text: string, onChange: (text: string) => void) {
  const ref = useRef<TextInputInstance>(null);
  const cursor = useRef<Selection>(undefined);
  // Held only just after a key: a selection that is always controlled makes the cursor jump.
  const [placed, setPlaced] = useState<{ text: string; selection: Selection }>();

  useEffect(() => {
    if (placed) ref.current?.focus();
  }, [placed]);

  // `insert` keeps its identity, so that the keys aren't drawn again at every letter.
  const latest = useRef({ text, onChange });
  useEffect(() => {
    latest.current = { text, onChange };
  });
  const insert = useCallback((sign: string) => {
    const next = insertSign(latest.current.text, sign, cursor.current);
    cursor.current = { start: next.cursor, end: next.cursor };
    setPlaced({ text: next.text, selection: cursor.current });
    latest.current.onChange(next.text);
  }, []);

  const field = {
    ref,
    value: text,
    selection: placed?.text === text ? placed.selection : undefined,
    onChangeText: onChange,
    onSelectionChange: ({ nativeEvent }: TextInputSelectionChangeEvent) => {
      cursor.current = nativeEvent.selection;
      setPlaced(undefined);
    },
  };
  return { field, insert };
}
