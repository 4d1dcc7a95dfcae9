import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { makeStyles, type Tone } from '@/lib/theme';

type Props = { icon: IconName; tone: Tone; label: string };

/** Names a part of a tutor's bubble. */
export function Caption({ icon, tone, label }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.caption}>
      <Icon name={icon} size={14} color={tone} onTint />
      <Text variant="caption" color={tone} onTint style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  caption: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flexShrink: 1 },
}));
