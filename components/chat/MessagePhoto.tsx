import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Pill } from '@/components/feedback/Pill';
import { photoSource } from '@/lib/api';
import { useIsOnline } from '@/lib/connection';

import type { ChatMessage } from './chat-message';

type Props = { message: ChatMessage; fit: 'cover' | 'contain'; style: StyleProp<ViewStyle> };

export function MessagePhoto({ message: { id, imageKey, photoUri }, fit, style }: Props) {
  const { t } = useTranslation('chat');
  const source = useMemo(
    () => (imageKey ? photoSource(imageKey) : { uri: photoUri }),
    [imageKey, photoUri]
  );
  // A recycled row, or a connection that has come back, is worth another try.
  const attempt = `${id} ${useIsOnline() ? 'online' : 'offline'}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();

  return (
    <View style={[styles.frame, style]}>
      {failedAttempt === attempt ? (
        <Pill icon="image" label={t('photo.failed')} />
      ) : (
        <Image
          source={source}
          recyclingKey={id}
          contentFit={fit}
          contentPosition={fit === 'cover' ? 'top' : 'center'}
          accessibilityLabel={t('photo.label')}
          onLoad={() => setFailedAttempt(undefined)}
          onError={() => setFailedAttempt(attempt)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
