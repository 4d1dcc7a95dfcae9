import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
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
  onClose?: () => void;
};

/** A message in the flow of a screen. Screen readers speak red and amber ones as they appear. */
export function Notice({ message, title, tone = 'blue', icon, action, onClose }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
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
      {onClose && (
        <View style={styles.close}>
          <IconButton icon="x" label={t('close')} tone={tone} onPress={onClose} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  notice: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radius.control },
  body: { flex: 1 },
  close: { margin: -space.md },
  action: { alignSelf: 'flex-start', marginTop: space.sm },
}));
