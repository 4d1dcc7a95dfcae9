import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { Platform } from 'react-native';

/** A browser collapses a covered list, which then forgets how far it was scrolled. */
export function useReturnToRow<Row>() {
  const list = useRef<FlashListRef<Row>>(null);
  const leftFrom = useRef<number>(null);
  useFocusEffect(
    useCallback(() => {
      const index = leftFrom.current;
      leftFrom.current = null;
      if (index && Platform.OS === 'web') {
        void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
      }
    }, [])
  );
  const leaveFrom = (index: number) => {
    leftFrom.current = index;
  };
  return { list, leaveFrom };
}
