import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OUTCOME_LOOK } from '@/components/feedback/OutcomeBadge';
import { Pill } from '@/components/feedback/Pill';
import { makeStyles } from '@/lib/theme';

type Props = { alone: number; help: number; unfinished: number };

export function OutcomeCounts({ alone, help, unfinished }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('children');
  return (
    <View style={styles.pills}>
      <Pill {...OUTCOME_LOOK.solved_alone} label={t('counts.alone', { alone })} />
      <Pill tone="blue" icon="life-buoy" label={t('counts.help', { help })} />
      {unfinished > 0 && (
        <Pill {...OUTCOME_LOOK.abandoned} label={t('counts.unfinished', { unfinished })} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
}));
