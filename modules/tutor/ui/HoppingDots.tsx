import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { makeStyles, useTheme, type Tone } from '@/lib/theme';

type Props = { tone: Tone };

const HOP = {
  animationName: {
    '0%, 60%, 100%': { opacity: 0.4, transform: [{ translateY: 0 }] },
    '30%': { opacity: 1, transform: [{ translateY: -4 }] },
  },
  animationDuration: 1200,
  animationIterationCount: 'infinite' as const,
};

export function HoppingDots({ tone }: Props) {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].vivid;
  const still = useReducedMotion();
  return (
    <View style={styles.dots}>
      {[0, 150, 300].map((animationDelay) => (
        <Animated.View
          key={animationDelay}
          style={[styles.dot, { backgroundColor }, !still && { ...HOP, animationDelay }]}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ typography, space, radius }) => ({
  dots: { height: typography.body.lineHeight, flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.round },
}));
