import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { IconButton } from '@/components/forms/IconButton';
import { Text } from '@/components/Text';
import { makeStyles, useIsTablet } from '@/lib/theme';

import { Overlay } from './Overlay';

export type SheetProps = {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
};

/**
 * A bottom sheet on a phone, a centred card on a tablet. A dialog that it opens must be among
 * its children, since iOS presents a second modal only from inside the first.
 */
export function Sheet({ visible, title, onClose, children }: SheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const placement = useIsTablet() ? 'center' : 'bottom';
  return (
    <Overlay visible={visible} label={title} onClose={onClose} placement={placement}>
      <View style={styles.head}>
        <Text role="heading" variant="header" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="x" label={t('close')} variant="soft" onPress={onClose} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Overlay>
  );
}

const useStyles = makeStyles(({ space }) => ({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingTop: space.lg,
  },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.xl, paddingTop: space.md },
}));
