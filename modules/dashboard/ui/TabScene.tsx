import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

type Props = { children: ReactNode };

/** Phones detach a covered tab. A browser would leave it open to keyboards and screen readers. */
export function TabScene({ children }: Props) {
  return <View style={[styles.scene, !useIsFocused() && styles.covered]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  covered: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
