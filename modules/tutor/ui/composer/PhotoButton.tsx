import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Sheet } from '@/components/feedback/Sheet';
import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
import { Text } from '@/components/Text';
import type { PhotoSource } from '@/lib/services';

type Props = { roomy: boolean; onPick: (source: PhotoSource) => Promise<void> };

export function PhotoButton({ roomy, onPick }: Props) {
  const { t } = useTranslation('tutor', { keyPrefix: 'photo' });
  const [choosing, setChoosing] = useState(false);
  const [picking, setPicking] = useState<PhotoSource | null>(null);

  // The sheet closes last, as iOS cannot open the picker over a sheet that is closing.
  const choice = (source: PhotoSource) => ({
    label: t(source),
    busy: picking === source,
    disabled: picking !== null,
    onPress: async () => {
      setPicking(source);
      await onPick(source);
      setPicking(null);
      setChoosing(false);
    },
  });
  const opener = {
    icon: 'camera',
    variant: 'soft',
    tone: 'blue',
    onPress: () => setChoosing(true),
  } as const;

  return (
    <>
      {roomy ? (
        <Button {...opener} label={t('short')} aria-label={t('add')} style={styles.roomy} />
      ) : (
        <IconButton {...opener} label={t('add')} />
      )}
      <Sheet visible={choosing} title={t('add')} onClose={() => setChoosing(false)}>
        <Text color="muted">{t('advice')}</Text>
        <Button {...choice('camera')} icon="camera" tone="blue" />
        <Button {...choice('gallery')} icon="image" tone="blue" variant="soft" />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ roomy: { flexGrow: 1, paddingHorizontal: 8 } });
