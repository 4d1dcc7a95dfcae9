import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';
import type { Solution } from '@/schemas/sessions';

import { Caption } from './Caption';
import { keepFormulasWhole } from './formulas';

type Props = { solution: Solution };

// An essay's outline would shout in the large type that suits "x = 4".
const SHORT_ANSWER = 40;

export function WorkedSolution({ solution: { steps, answer } }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('chat');
  return (
    <>
      {steps.length > 0 && (
        <>
          <Caption icon="list" tone="blue" label={t('steps')} />
          <View role="list" style={styles.steps}>
            {steps.map((step, index) => (
              <View key={index} role="listitem" style={styles.step}>
                <View style={styles.number}>
                  <Text variant="label" color="blue" onTint>
                    {index + 1}
                  </Text>
                </View>
                <Text selectable style={styles.words}>
                  {keepFormulasWhole(step)}
                </Text>
              </View>
            ))}
          </View>
        </>
      )}
      {answer ? (
        <View role="group" aria-label={t('answer')} style={styles.answer}>
          <Caption icon="check-circle" tone="green" label={t('answer')} />
          <Text
            selectable
            variant={answer.length > SHORT_ANSWER ? 'strong' : 'header'}
            color="green"
            onTint
          >
            {answer}
          </Text>
        </View>
      ) : null}
    </>
  );
}

const useStyles = makeStyles(({ tones, space, radius }) => ({
  steps: { gap: space.md },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  number: {
    minWidth: space.xxl,
    minHeight: space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: tones.blue.tint,
  },
  words: { flexShrink: 1 },
  answer: {
    gap: 2,
    marginVertical: space.xs,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: tones.green.tint,
  },
}));
