import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';

export function HonestyNote() {
  const { t } = useTranslation('tutor');
  return (
    <Text variant="caption" color="muted" center>
      {t('honesty')}
    </Text>
  );
}
