import { useEffect } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';
import { hideToast, useToast } from '@/state/toast';

import { useAnnouncement } from './useAnnouncement';

const SHOWN_MS = { success: 3000, error: 6000 };
const TAB_BAR_CLEARANCE = 88;

export function ToastHost() {
  const styles = useStyles();
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const bottom = Math.max(useSafeAreaInsets().bottom, keyboard) + TAB_BAR_CLEARANCE;
  const { toast } = useToast();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, SHOWN_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { bottom }]}>
      {toast && (
        <View style={[styles.toast, styles[toast.kind]]}>
          <Icon name={toast.kind === 'error' ? 'alert-circle' : 'check-circle'} color="onSolid" />
          <Text variant="label" color="onSolid" style={styles.message}>
            {toast.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ tones, space, radius, shadow }) => ({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.panel,
    ...shadow.raised,
  },
  success: { backgroundColor: tones.grey.solid },
  error: { backgroundColor: tones.red.solid },
  message: { flexShrink: 1 },
}));
