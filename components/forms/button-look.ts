import type { ViewStyle } from 'react-native';

import type { Ink, Theme, Tone } from '@/lib/theme';

/** `glass` is for buttons that lie on a gradient. */
export type ButtonVariant = 'solid' | 'soft' | 'outline' | 'plain' | 'glass';

type Look = { surface: ViewStyle; ink: { color: Ink; onTint?: boolean } };

export function buttonLook({ colors, tones }: Theme, variant: ButtonVariant, tone: Tone): Look {
  switch (variant) {
    case 'solid':
      return { surface: { backgroundColor: tones[tone].solid }, ink: { color: 'onSolid' } };
    case 'soft':
      return { surface: { backgroundColor: tones[tone].tint }, ink: { color: tone, onTint: true } };
    case 'outline':
      return {
        surface: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
        ink: { color: tone },
      };
    case 'plain':
      return { surface: {}, ink: { color: tone } };
    case 'glass':
      return {
        surface: { backgroundColor: colors.glass, borderWidth: 1, borderColor: colors.glassEdge },
        ink: { color: 'onSolid' },
      };
  }
}
