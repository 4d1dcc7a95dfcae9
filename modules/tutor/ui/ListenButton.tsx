import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';

type Props = { reading: boolean; onPress: () => unknown };

export function ListenButton({ reading, onPress }: Props) {
  const { t } = useTranslation('tutor');
  return (
    <Button
      compact
      variant="plain"
      icon={reading ? 'stop-circle' : 'volume-2'}
      label={t(reading ? 'listen.stop' : 'listen.start')}
      onPress={onPress}
    />
  );
}
