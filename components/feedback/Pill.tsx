import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { makeStyles, useTheme, type Tone } from '@/lib/theme';

type Props = { label: string; tone?: Tone; icon?: IconName };

export function Pill({ label, tone = 'grey', icon }: Props) {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} color={tone} onTint />}
      <Text variant="caption" color={tone} onTint style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
}));
