import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TutorBubble } from '@/components/chat/TutorBubble';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';

import { HoppingDots } from '../HoppingDots';

export function Thinking() {
  const { t } = useTranslation('tutor');
  useAnnouncement(t('thinking'));
  return (
    <TutorBubble mood="thinking">
      <View accessible role="status" aria-label={t('thinking')}>
        <HoppingDots tone="green" />
      </View>
    </TutorBubble>
  );
}
