import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/useFormat';
import type { Tally } from '@/schemas/summary';

import { SummaryRow } from './SummaryRow';

type Props = { leading: ReactNode; name: string; tally: Tally; total: Tally; children?: ReactNode };

/** A child's or a subject's part of the week. */
export function TallyRow({ leading, name, tally, total, children }: Props) {
  const { t } = useTranslation(['summary', 'dashboard']);
  const format = useFormat();
  const studied = tally.sessions > 0;
  return (
    <SummaryRow
      leading={leading}
      title={name}
      subtitle={studied ? t('dashboard:sessionCount', { count: tally.sessions }) : t('noSessions')}
      trailing={studied && <Text variant="label">{format.duration(tally.minutes)}</Text>}
    >
      {studied && (
        <>
          <ProgressBar tone="blue" label={t('share')} value={tally.sessions} max={total.sessions} />
          {children}
        </>
      )}
    </SummaryRow>
  );
}
