import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { Text } from '@/components/Text';

import { roomLeft } from '../../logic/draft';

type Props = { text: string };

const NEARLY_FULL = 100;

export function LengthNote({ text }: Props) {
  const { t } = useTranslation(['tutor', 'errors']);
  const left = roomLeft(text);
  useAnnouncement(left < 0 ? t('errors:reasons.text_too_long') : undefined);

  if (left > NEARLY_FULL) return null;
  return (
    <Text variant="secondary" color={left < 0 ? 'red' : 'muted'}>
      {t(left < 0 ? 'composer.tooLong' : 'composer.roomLeft', { count: Math.abs(left) })}
    </Text>
  );
}
