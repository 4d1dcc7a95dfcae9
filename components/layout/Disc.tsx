import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Props = { size: number; fill: string; radius?: number; children: ReactNode };

export function Disc({ size, fill, radius = size / 2, children }: Props) {
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, borderRadius: radius, backgroundColor: fill },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });
