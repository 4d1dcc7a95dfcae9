import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { TutorBubble } from '@/components/chat/TutorBubble';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { makeStyles } from '@/lib/theme';

const HOP = {
  animationName: {
    '0%, 60%, 100%': { opacity: 0.4, transform: [{ translateY: 0 }] },
    '30%': { opacity: 1, transform: [{ translateY: -4 }] },
  },
  animationDuration: 1200,
  animationIterationCount: 'infinite' as const,
};

export function Thinking() {
  const styles = useStyles();
  const { t } = useTranslation('tutor');
  const still = useReducedMotion();
  useAnnouncement(t('thinking'));
  return (
    <TutorBubble mood="thinking">
      <View accessible role="status" aria-label={t('thinking')} style={styles.dots}>
        {[0, 150, 300].map((animationDelay) => (
          <Animated.View
            key={animationDelay}
            style={[styles.dot, !still && { ...HOP, animationDelay }]}
          />
        ))}
      </View>
    </TutorBubble>
  );
}

const useStyles = makeStyles(({ tones, typography, space, radius }) => ({
  dots: { height: typography.body.lineHeight, flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.round,
    backgroundColor: tones.green.vivid,
  },
}));
