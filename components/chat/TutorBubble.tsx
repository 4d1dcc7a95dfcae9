import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { TutorFace } from '@/components/art/TutorFace';
import { makeStyles, useIsLargeText } from '@/lib/theme';

type Props = Pick<ComponentProps<typeof TutorFace>, 'mood'> & { children: ReactNode };

export const FACE_SIZE = 32;

export function TutorBubble({ mood, children }: Props) {
  const styles = useStyles();
  const largeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!largeText && <TutorFace size={FACE_SIZE} mood={mood} />}
      <View style={[styles.bubble, largeText && styles.wide, mood === 'caring' && styles.caring]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, space, radius, shadow }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  bubble: {
    maxWidth: '86%',
    flexShrink: 1,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.bubble,
    borderBottomLeftRadius: space.xs,
    backgroundColor: colors.card,
    ...shadow.card,
  },
  wide: { maxWidth: '100%' },
  caring: { backgroundColor: tones.blue.tint },
}));
