import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { makeStyles } from '@/lib/theme';

type Props = {
  label: string;
  /** `radiogroup` when the chips are choices. */
  role?: 'group' | 'radiogroup';
  /** Wrap onto more lines, as in a form. Otherwise the row scrolls from edge to edge. */
  wrap?: boolean;
  /** Where the chosen chip starts. The row scrolls to keep it in view. */
  chosenAt?: number;
  children: ReactNode;
};

// Shows the end of the chip before the chosen one.
const LEAD_IN = 120;

export function ChipRow({ label, role = 'group', wrap, chosenAt, children }: Props) {
  const styles = useStyles();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    if (chosenAt !== undefined) scroller.current?.scrollTo({ x: Math.max(0, chosenAt - LEAD_IN) });
  }, [chosenAt]);

  const chips = (
    <View role={role} aria-label={label} style={[styles.row, wrap ? styles.wrap : styles.inset]}>
      {children}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: space.lg },
}));
