import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { makeStyles, useTheme, type Gradient } from '@/lib/theme';

type Props = { gradient: Gradient; style?: StyleProp<ViewStyle>; children: ReactNode };

/** A gradient with two faint discs, under white text. */
export function Backdrop({ gradient, style, children }: Props) {
  const styles = useStyles();
  const colors = useTheme().gradients[gradient];
  return (
    <View style={[{ backgroundColor: colors[0] }, style]}>
      <LinearGradient colors={colors} style={styles.paint}>
        <View style={[styles.disc, styles.upper]} />
        <View style={[styles.disc, styles.lower]} />
      </LinearGradient>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  paint: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  disc: { position: 'absolute', borderRadius: radius.round, backgroundColor: colors.glow },
  upper: { top: 8, right: -90, width: 240, height: 240 },
  lower: { bottom: -110, left: -60, width: 190, height: 190 },
}));
