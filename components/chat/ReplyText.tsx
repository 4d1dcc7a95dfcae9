import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';

import { isFormula, keepFormulasWhole } from './formulas';

type Props = { text: string; caring: boolean };

const PHONE_NUMBER = /\d{3}/;

/** A reply in paragraphs. A line of maths stands out, and so does a number to call for help. */
export function ReplyText({ text, caring }: Props) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const lines = text.split('\n').filter((line) => line.trim());
  return lines.map((line, index) =>
    isFormula(line) ? (
      <View key={index} style={styles.formula}>
        <Text selectable variant="cardTitle" color="blue" onTint center>
          {line}
        </Text>
      </View>
    ) : (
      <Text
        key={index}
        selectable
        accessibilityHint={index === 0 ? t('tutor') : undefined}
        variant={caring && PHONE_NUMBER.test(line) ? 'strong' : 'body'}
      >
        {keepFormulasWhole(line)}
      </Text>
    )
  );
}

const useStyles = makeStyles(({ tones, space, radius }) => ({
  formula: { padding: space.sm, borderRadius: radius.control, backgroundColor: tones.blue.tint },
}));
