import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/lib/theme';

type Props = { children: ReactNode };

/** One column of a `CardGrid`, for cards of uneven height. */
export function CardStack({ children }: Props) {
  return <View style={{ gap: useTheme().space.lg }}>{children}</View>;
}
