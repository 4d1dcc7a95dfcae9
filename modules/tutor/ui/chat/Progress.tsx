import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column } from '@/components/layout/Column';
import { makeStyles } from '@/lib/theme';
import { MAX_HINT_LEVEL } from '@/schemas/limits';
import type { Session } from '@/schemas/sessions';

import { attemptsOf } from '../../logic/chat';
import { Meter } from './Meter';
import { ShowMeButton } from './ShowMeButton';
import { useKeyboardCrowdsOut } from './useKeyboardCrowdsOut';

type Props = { session: Session; waiting: boolean; onReveal: () => void };

export function Progress({ session, waiting, onReveal }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('tutor', { keyPrefix: 'progress' });
  const cramped = useKeyboardCrowdsOut('extras');
  const { used, limit, left } = attemptsOf(session);
  const { hintLevel, canReveal } = session;

  return (
    <View style={styles.bar}>
      <Column style={styles.row}>
        <View style={styles.meters}>
          <Meter tone="blue" value={used} max={limit} label={t('attempt', { used, limit })} />
          <Meter
            tone="amber"
            value={hintLevel}
            max={MAX_HINT_LEVEL}
            label={t('hint', { level: hintLevel, max: MAX_HINT_LEVEL })}
          />
        </View>
        {(canReveal || !cramped) && (
          <ShowMeButton
            locked={!canReveal}
            attemptsLeft={left}
            waiting={waiting}
            onPress={onReveal}
          />
        )}
      </Column>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.divider, backgroundColor: colors.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  meters: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: space.xs,
  },
}));
