import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/forms/IconButton';
import { Header } from '@/components/layout/Header';
import { makeStyles } from '@/lib/theme';

import type { ChatMessage } from './chat-message';
import { MessagePhoto } from './MessagePhoto';

type Props = { message: ChatMessage; onClose: () => void };

const ZOOM = 2.5;

/** A message's photo on the whole screen, with a zoom for small print. */
export function PhotoViewer({ message, onClose }: Props) {
  const styles = useStyles();
  const { t } = useTranslation(['chat', 'common']);
  const insets = useSafeAreaInsets();
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const [zoomed, setZoomed] = useState(false);
  const scale = zoomed ? ZOOM : 1;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={t('photo.label')}
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.page,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
          { paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <Header
          title={t('photo.label')}
          actions={
            <>
              <IconButton
                icon={zoomed ? 'zoom-out' : 'zoom-in'}
                label={t(zoomed ? 'photo.zoomOut' : 'photo.zoomIn')}
                variant="soft"
                onPress={() => setZoomed(!zoomed)}
              />
              <IconButton icon="x" label={t('common:close')} variant="soft" onPress={onClose} />
            </>
          }
        />
        <ScrollView
          tabIndex={0}
          style={styles.stage}
          onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
        >
          <ScrollView horizontal tabIndex={0}>
            <MessagePhoto
              message={message}
              fit="contain"
              style={{ width: stage.width * scale, height: stage.height * scale }}
            />
          </ScrollView>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.card },
  stage: { flex: 1, backgroundColor: colors.page },
}));
