import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/forms/IconButton';
import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';
import { showToast } from '@/state/toast';

import { codeStyle } from './code-style';

type Props = { code: string; hint: string };

export function FamilyCodePanel({ code, hint }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('auth');
  const copy = async () => {
    if (await setStringAsync(code)) showToast(t('consent.copied'));
  };

  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <View style={styles.code}>
          <Text variant="label" color="green" onTint>
            {t('consent.codeLabel')}
          </Text>
          <Text selectable variant="title" style={codeStyle}>
            {code}
          </Text>
        </View>
        <IconButton
          icon="copy"
          variant="outline"
          tone="green"
          label={t('consent.copy')}
          onPress={copy}
        />
      </View>
      <Text variant="secondary" color="green" onTint>
        {hint}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ tones, space, radius }) => ({
  panel: {
    gap: space.xs,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: tones.green.tint,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  code: { flex: 1, alignItems: 'flex-start' },
}));
