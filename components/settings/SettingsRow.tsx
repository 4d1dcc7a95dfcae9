import type { ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';

import { Touchable } from '@/components/forms/Touchable';
import type { IconName } from '@/components/Icon';
import { IconDisc } from '@/components/layout/IconDisc';
import { Text } from '@/components/Text';
import { makeStyles, useIsLargeText, type Tone } from '@/lib/theme';

export type RowContent = {
  label: string;
  description?: string;
  icon?: IconName;
  /** Colours the icon's tile. Red marks the label too, for a row that destroys something. */
  tone?: Tone;
  /** A drawing or an avatar, in place of the icon. */
  leading?: ReactNode;
  disabled?: boolean;
};

type Props = RowContent &
  Pick<PressableProps, 'role' | 'aria-checked' | 'aria-expanded'> & {
    value?: string;
    trailing?: ReactNode;
    onPress?: () => unknown;
  };

export function SettingsRow({
  label,
  description,
  icon,
  tone = 'grey',
  leading,
  value,
  trailing,
  onPress,
  ...control
}: Props) {
  const styles = useStyles();
  const largeText = useIsLargeText();
  const content = (
    <>
      {!largeText && (icon ? <IconDisc icon={icon} tone={tone} size={40} soft tile /> : leading)}
      <View style={styles.body}>
        <Text variant="strong" color={tone === 'red' ? 'red' : 'text'}>
          {label}
        </Text>
        {description ? (
          <Text variant="secondary" color="muted">
            {description}
          </Text>
        ) : null}
        {value ? (
          <Text variant="label" color="violet">
            {value}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable
      {...control}
      aria-label={[label, description, value].filter(Boolean).join(', ')}
      onPress={() => void onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  body: { flex: 1 },
}));
