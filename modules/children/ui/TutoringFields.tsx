import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/forms/Chip';
import { ChipRow } from '@/components/forms/ChipRow';
import { Stepper } from '@/components/forms/Stepper';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';
import { ATTEMPT_LIMIT, GRADE, valuesOf } from '@/schemas/limits';

import type { ChildEntry, ChildFormValues } from '../logic/child-form';

type Props = { control: Control<ChildFormValues, unknown, ChildEntry> };

export function TutoringFields({ control }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('children');
  const { field: limit } = useController({ control, name: 'attemptLimit' });
  const { field: grade } = useController({ control, name: 'grade' });
  return (
    <Card title={t('form.tutoring')}>
      <Stepper
        label={t('form.attemptLimit')}
        hint={t('form.attemptLimitHint', { count: limit.value })}
        min={ATTEMPT_LIMIT.min}
        max={ATTEMPT_LIMIT.max}
        value={limit.value}
        onChange={limit.onChange}
      />
      <View style={styles.grade}>
        <Text variant="label">{t('form.grade')}</Text>
        <Text variant="secondary" color="muted">
          {t('form.gradeHint')}
        </Text>
      </View>
      <ChipRow wrap role="radiogroup" label={t('form.grade')}>
        {[...valuesOf(GRADE), null].map((value) => (
          <Chip
            key={String(value)}
            label={value === null ? t('form.noGrade') : String(value)}
            round={value !== null}
            selected={value === grade.value}
            onPress={() => grade.onChange(value)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  grade: { gap: space.xs, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.divider },
}));
