import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ChatMessage } from './chat-message';

/** How far up the reader may drift and still count as being at the newest message. */
const SLACK = 64;
const MARGIN = 8;

/**
 * Keeps the newest message in view as rows grow and the keyboard moves, until the reader scrolls
 * up. FlashList's own autoscroll loses it in both cases, and would skip the start of a long reply.
 * An `index` past the last row stands for the footer.
 */
export function useFollowNewest(index: number, enabled: boolean) {
  const list = useRef<FlashListRef<ChatMessage>>(null);
  const view = useRef({ height: 0, contentHeight: 0, following: true, readToEnd: false });
  const lastScroll = useRef({ offset: 0, end: 0 });
  const [indexAtOpening] = useState(index);
  const animated = !useReducedMotion() && index !== indexAtOpening;

  useLayoutEffect(() => {
    view.current.following = true;
  }, [index]);

  function restingOffset() {
    const end = view.current.contentHeight - view.current.height;
    const newest = view.current.readToEnd ? end : (list.current?.getLayout(index)?.y ?? end);
    return Math.max(0, Math.min(end, newest + (list.current?.getFirstItemOffset() ?? 0) - MARGIN));
  }

  function follow() {
    if (enabled && view.current.following) {
      list.current?.scrollToOffset({ offset: restingOffset(), animated });
    }
  }

  return {
    onViewportLayout: ({ nativeEvent }: LayoutChangeEvent) => {
      view.current.height = nativeEvent.layout.height;
      follow();
    },
    listProps: {
      ref: list,
      onContentSizeChange: (_width: number, height: number) => {
        view.current.contentHeight = height;
        view.current.readToEnd = false;
        follow();
      },
      onScrollBeginDrag: () => {
        view.current.following = false;
      },
      onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
        const offset = nativeEvent.contentOffset.y;
        const end = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
        // The list also slips back by itself, whenever its end moves.
        const byReader = offset < lastScroll.current.offset && end === lastScroll.current.end;
        lastScroll.current = { offset, end };
        // A reply ends in its question, which the opening keyboard must not push out of sight.
        view.current.readToEnd ||=
          offset >= view.current.contentHeight - view.current.height - MARGIN;

        if (offset >= restingOffset() - SLACK) view.current.following = true;
        else if (byReader && offset < end - SLACK) view.current.following = false;
      },
    },
  };
}
