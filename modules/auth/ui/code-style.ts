import type { TextStyle } from 'react-native';

import { typography } from '@/lib/theme/typography';

/** Large, spaced characters, for a code that is copied by eye. */
export const codeStyle = {
  fontFamily: typography.title.fontFamily,
  fontSize: typography.title.fontSize,
  letterSpacing: 6,
  textAlign: 'center',
} as const satisfies TextStyle;
