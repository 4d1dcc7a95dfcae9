import { View } from 'react-native';

import { Button } from '@/components/forms/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { makeStyles, useTheme, type Tone } from '@/lib/theme';

import { useAnnouncement } from './useAnnouncement';

type Props = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
};

/** A message in the flow of a screen. Screen readers speak red and amber ones as they appear. */
export function Notice({ message, title, tone = 'blue', icon, action }: Props) {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].tint;
  const urgent = tone === 'red' || tone === 'amber';
  useAnnouncement(urgent ? (title ?? message) : undefined);

  return (
    <View role={urgent ? 'alert' : undefined} style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon ?? (urgent ? 'alert-circle' : 'info')} color={tone} onTint />
      <View style={styles.body}>
        {title ? (
          <Text variant="label" color={tone} onTint>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" color={tone} onTint>
          {message}
        </Text>
        {action && (
          <Button {...action} compact variant="outline" tone={tone} style={styles.action} />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  notice: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radius.control },
  body: { flex: 1 },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: space.sm },
}));
