import type { ReactNode } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { usePull } from './usePull';

type Props = {
  onRefresh?: () => Promise<unknown>;
  /** The height of whatever rides on top of the keyboard. */
  covered?: number;
  children: ReactNode;
};

// Room under the focused field for its error and the button that follows it.
const FIELD_CLEARANCE = 96;

/** Scrolls a screen's content, and keeps the focused field above the keyboard. */
export function Scroller({ onRefresh, covered = 0, children }: Props) {
  const pull = usePull(onRefresh);
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={covered + FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={onRefresh && <RefreshControl {...pull} />}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
