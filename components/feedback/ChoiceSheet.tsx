import { View } from 'react-native';

import { Touchable } from '@/components/forms/Touchable';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';

import { Sheet, type SheetProps } from './Sheet';

export type Choices<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

type Props<Value> = Omit<SheetProps, 'children'> & Choices<Value>;

export function ChoiceSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheet
}: Props<Value>) {
  const styles = useStyles();
  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title}>
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={selected}
              style={[styles.option, selected && styles.selected]}
              onPress={() => {
                sheet.onClose();
                if (!selected) onChange(option.value);
              }}
            >
              <Text variant={selected ? 'strong' : 'body'} style={styles.label}>
                {option.label}
              </Text>
              {selected && <Icon name="check" color="green" />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ tones, space, radius, size }) => ({
  option: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: tones.green.tint },
  label: { flex: 1 },
}));
