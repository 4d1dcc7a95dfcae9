import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';

import { IconButton } from './IconButton';

type Props = {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
};

export function Stepper({ label, hint, value, min, max, onChange }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();

  function change(next: number) {
    onChange(next);
    // VoiceOver has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(String(next));
  }

  return (
    <View role="group" aria-label={label} style={styles.field}>
      <View style={styles.row}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <IconButton
          icon="minus"
          label={t('decrease', { label })}
          variant="soft"
          tone="green"
          disabled={value <= min}
          onPress={() => change(value - 1)}
        />
        <Text variant="header" center aria-live="polite" style={styles.value}>
          {value}
        </Text>
        <IconButton
          icon="plus"
          label={t('increase', { label })}
          variant="soft"
          tone="green"
          disabled={value >= max}
          onPress={() => change(value + 1)}
        />
      </View>
      {hint ? (
        <Text variant="secondary" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ space, size }) => ({
  field: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, paddingRight: space.sm },
  value: { minWidth: size.touch },
}));
