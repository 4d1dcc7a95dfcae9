import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { Sheet } from '@/components/feedback/Sheet';
import { Button } from '@/components/forms/Button';
import { Chip } from '@/components/forms/Chip';
import { ChipRow } from '@/components/forms/ChipRow';
import { Text } from '@/components/Text';
import { api, unwrap } from '@/lib/api';
import { useAction } from '@/lib/useAction';
import { REPORT_PROBLEMS, type Report } from '@/schemas/support';
import { showToast } from '@/state/toast';

type Props = Omit<Report, 'problem'> & { onClose: () => void };

export function ReportSheet({ onClose, ...reply }: Props) {
  const { t } = useTranslation('chat', { keyPrefix: 'report' });
  const [problem, setProblem] = useState<Report['problem']>();
  const report = useAction({
    mutationFn: (json: Report) => unwrap(api.reports.$post({ json })),
    onSuccess: () => {
      showToast(t('sent'));
      onClose();
    },
  });

  return (
    <Sheet visible title={t('title')} onClose={onClose}>
      <ChipRow wrap role="radiogroup" label={t('title')}>
        {REPORT_PROBLEMS.map((option) => (
          <Chip
            key={option}
            label={t(`problems.${option}`)}
            selected={option === problem}
            onPress={() => setProblem(option)}
          />
        ))}
      </ChipRow>
      <Text variant="secondary" color="muted">
        {t('note')}
      </Text>
      <ErrorNotice error={report.error} />
      <Button
        label={t('send')}
        icon="flag"
        disabled={!problem}
        busy={report.isPending}
        onPress={() => problem && report.run({ ...reply, problem })}
      />
    </Sheet>
  );
}
