import { Text as NativeText, type TextProps } from 'react-native';

import { useInk, useTheme, type Ink, type Theme } from '@/lib/theme';

type Props = TextProps & {
  variant?: keyof Theme['typography'];
  color?: Ink;
  /** The text lies on its own tone's tint. */
  onTint?: boolean;
  center?: boolean;
};

const LARGE_TYPE = 20;

export function Text({ variant = 'body', color = 'text', onTint, center, style, ...props }: Props) {
  const face = useTheme().typography[variant];
  const ink = useInk(color, onTint);
  return (
    <NativeText
      maxFontSizeMultiplier={face.fontSize >= LARGE_TYPE ? 1.5 : 2}
      style={[face, { color: ink }, center && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
