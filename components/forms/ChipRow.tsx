import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { makeStyles } from '@/lib/theme';

type Props = {
  label: string;
  /** `radiogroup` when the chips are choices. */
  role?: 'group' | 'radiogroup';
  /** Wrap onto more lines, as in a form. Otherwise the row scrolls from edge to edge. */
  wrap?: boolean;
  children: ReactNode;
};

export function ChipRow({ label, role = 'group', wrap, children }: Props) {
  const styles = useStyles();
  const chips = (
    <View role={role} aria-label={label} style={[styles.row, wrap ? styles.wrap : styles.inset]}>
      {children}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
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
