import { View } from 'react-native';

import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';

import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The control lies on a gradient. */
  glass?: boolean;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  glass,
}: Props<Value>) {
  const styles = useStyles();
  const restingColor = glass ? 'onSolid' : 'grey';
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, glass && styles.glass]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant="label" center color={selected ? 'text' : restingColor}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size, shadow }) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.panel,
    backgroundColor: colors.divider,
  },
  glass: { backgroundColor: colors.glass },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.panel,
  },
  selected: { backgroundColor: colors.card, ...shadow.card },
}));
