import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useWindowDimensions, View } from 'react-native';

import { Mark } from '@/components/art/Mark';
import { makeStyles } from '@/lib/theme';

import { TabButton } from './TabButton';

type Props = BottomTabBarProps & { rail: boolean };

// A phone on its side has a rail too, but only the height for the tabs.
const ROOM_FOR_MARK = 480;

/** A bar at a phone's foot, a rail at a tablet's side. Each tab is as wide as its label needs. */
export function TabBar({ state, descriptors, emitter, navigateToTab, insets, rail }: Props) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const clearance = rail
    ? { paddingTop: insets.top, paddingLeft: insets.left }
    : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[rail ? styles.rail : styles.bar, clearance]}>
      {rail && height >= ROOM_FOR_MARK && (
        <View style={styles.mark}>
          <Mark size={44} />
        </View>
      )}
      <View role="tablist" style={rail ? styles.column : styles.row}>
        {state.routes.map(({ key }, index) => (
          <TabButton
            key={key}
            options={descriptors[key]?.options ?? {}}
            focused={index === state.index}
            onPress={() => {
              emitter.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              if (index !== state.index) navigateToTab(key);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  rail: { borderRightWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  mark: { alignItems: 'center', paddingVertical: space.lg },
  row: { flexDirection: 'row', paddingHorizontal: space.xs },
  column: { minWidth: 96, gap: space.sm, paddingHorizontal: space.sm },
}));
