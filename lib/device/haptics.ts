import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticCue, Haptics } from '@/lib/services';

import { attempt } from './attempt';

const CUES: Record<HapticCue, () => Promise<void>> = {
  selection: selectionAsync,
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  play: (cue) => void attempt(CUES[cue]),
};
