import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/forms/Touchable';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useServices } from '@/lib/services';
import { makeStyles } from '@/lib/theme';

type Props = { pin: string; disabled: boolean; onChange: (pin: string) => void };

const ROWS = ['123', '456', '789'];

export function PinPad({ pin, disabled, onChange }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('auth');
  const { haptics } = useServices();

  const press = (next: string) => {
    haptics.play('selection');
    onChange(next);
  };
  const digitKey = (digit: string) => (
    <Touchable
      key={digit}
      disabled={disabled}
      onPress={() => press(pin + digit)}
      style={[styles.key, styles.digit]}
    >
      <Text variant="title">{digit}</Text>
    </Touchable>
  );

  return (
    <View style={styles.pad}>
      {ROWS.map((row) => (
        <View key={row} style={styles.row}>
          {Array.from(row, digitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.key} />
        {digitKey('0')}
        <Touchable
          aria-label={t('pin.erase')}
          disabled={disabled || !pin}
          onPress={() => press(pin.slice(0, -1))}
          style={styles.key}
        >
          <Icon name="delete" size={26} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  pad: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  key: { flex: 1, minHeight: 62, alignItems: 'center', justifyContent: 'center' },
  digit: { borderRadius: radius.card, backgroundColor: colors.quiet },
}));
