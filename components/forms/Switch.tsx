import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { makeStyles } from '@/lib/theme';

type Props = { on: boolean };

const THUMB = 24;
const TRAVEL = 20;
const RIM = 3;

/** Only the picture of a switch: the whole row around it takes the tap and has the role. */
export function Switch({ on }: Props) {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, on && styles.on]}>
      <Animated.View style={[styles.thumb, slide]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, radius }) => ({
  track: {
    width: THUMB + TRAVEL + 2 * RIM,
    padding: RIM,
    borderRadius: radius.round,
    backgroundColor: tones.grey.vivid,
  },
  on: { backgroundColor: tones.green.solid },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: radius.round,
    backgroundColor: colors.onSolid,
  },
}));
