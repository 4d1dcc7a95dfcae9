import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { Touchable } from '@/components/forms/Touchable';
import { Text } from '@/components/Text';
import { makeStyles, useInk } from '@/lib/theme';

type Props = { options: BottomTabNavigationOptions; focused: boolean; onPress: () => void };

// Any larger, and the four Ukrainian labels no longer fit a narrow phone.
const MAX_TEXT_SCALE = 1.2;

export function TabButton({ options, focused, onPress }: Props) {
  const styles = useStyles();
  const ink = focused ? 'green' : 'muted';
  const color = useInk(ink);
  return (
    <Touchable
      role="tab"
      aria-selected={focused}
      aria-label={options.tabBarAccessibilityLabel}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.icon, focused && styles.focused]}>
        {options.tabBarIcon?.({ focused, color, size: 22 })}
      </View>
      <Text variant="caption" color={ink} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {options.title}
      </Text>
      {options.tabBarBadge !== undefined && (
        <View style={styles.badge}>
          <Text variant="caption" color="onSolid" center allowFontScaling={false}>
            {options.tabBarBadge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ tones, space, radius }) => ({
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  icon: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  focused: { backgroundColor: tones.green.tint },
  badge: {
    position: 'absolute',
    top: space.xs,
    left: '50%',
    marginLeft: space.sm,
    minWidth: space.lg,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: tones.red.solid,
  },
}));
