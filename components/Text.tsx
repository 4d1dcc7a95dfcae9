import { Text as NativeText, type TextProps } from 'react-native';

import { useInk, useTheme, type Ink, type Theme } from '@/lib/theme';

type Props = TextProps & {
  variant?: keyof Theme['typography'];
  color?: Ink;
  /** The text lies on its own tone's tint. */
  onTint?: boolean;
  center?: boolean;
};

// Small type grows the most, and a heading still stays larger than its text.
const MOST_GROWTH = 14;

export function Text({ variant = 'body', color = 'text', onTint, center, style, ...props }: Props) {
  const face = useTheme().typography[variant];
  const ink = useInk(color, onTint);
  return (
    <NativeText
      maxFontSizeMultiplier={1 + MOST_GROWTH / face.fontSize}
      style={[face, { color: ink }, center && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
