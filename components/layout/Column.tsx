import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/lib/theme';

export type ColumnWidth = 'form' | 'readable' | 'wide';

type Props = ViewProps & { width?: ColumnWidth };

/** Fills a phone, and stays centred at a comfortable width on a tablet. */
export function Column({ width = 'readable', style, ...props }: Props) {
  const maxWidth = useTheme().size[width];
  return <View {...props} style={[{ width: '100%', maxWidth, alignSelf: 'center' }, style]} />;
}
