import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconDisc } from '@/components/layout/IconDisc';
import { Text } from '@/components/Text';
import { makeStyles, type Tone } from '@/lib/theme';

import { Overlay } from './Overlay';

export type DialogProps = {
  visible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  onClose: () => void;
  /** The buttons, and anything that goes above them. */
  children?: ReactNode;
};

export function Dialog({
  title,
  message,
  icon,
  tone = 'green',
  children,
  ...overlay
}: DialogProps) {
  const styles = useStyles();
  return (
    <Overlay {...overlay} label={title} placement="center">
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.head}>
          {icon && <IconDisc icon={icon} tone={tone} size={56} soft />}
          <Text role="heading" variant="header" center style={styles.text}>
            {title}
          </Text>
          {message ? (
            <Text color="muted" center style={styles.text}>
              {message}
            </Text>
          ) : null}
        </View>
        {children}
      </ScrollView>
    </Overlay>
  );
}

const useStyles = makeStyles(({ space }) => ({
  content: { gap: space.md, padding: space.xxl },
  head: { alignItems: 'center', gap: space.sm, marginBottom: space.sm },
  text: { alignSelf: 'stretch' },
}));
