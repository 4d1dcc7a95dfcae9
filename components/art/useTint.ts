import { useColorScheme } from 'react-native';

import { tints, type Tint } from '@/lib/theme/art';

export function useTint(tint: Tint): string {
  return tints[tint][useColorScheme() === 'dark' ? 'dark' : 'light'];
}
