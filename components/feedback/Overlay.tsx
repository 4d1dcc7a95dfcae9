import { useEffect, useRef, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '@/lib/theme';

type Props = {
  visible: boolean;
  label: string;
  onClose: () => void;
  placement: 'center' | 'bottom';
  children: ReactNode;
};

// The second half of a double tap lands on the dimmed screen, and would close what the first opened.
const DOUBLE_TAP_MS = 400;

/** A panel over a dimmed screen, kept clear of the keyboard and the system bars. */
export function Overlay({ visible, label, onClose, placement, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const centered = placement === 'center';

  const openedAt = useRef(0);
  useEffect(() => {
    if (visible) openedAt.current = Date.now();
  }, [visible]);

  function closeFromOutside() {
    if (Date.now() - openedAt.current > DOUBLE_TAP_MS) onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={reducedMotion ? 'none' : 'fade'}
      visible={visible}
      onRequestClose={onClose}
      aria-label={label}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.stage, styles[placement], { marginTop: insets.top }]}>
          <View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              centered ? styles.card : styles.sheet,
              centered ? { marginBottom: insets.bottom } : { paddingBottom: insets.bottom },
            ]}
          >
            {children}
          </View>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={closeFromOutside}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center' },
  center: { justifyContent: 'center', padding: space.lg },
  bottom: { justifyContent: 'flex-end', paddingTop: space.xxl },
  panel: {
    zIndex: 1,
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  card: { maxWidth: size.form, borderRadius: radius.bubble },
  sheet: { borderTopLeftRadius: radius.panel, borderTopRightRadius: radius.panel },
}));
