import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Props = { size: number; fill: string; rim?: string; radius?: number; children: ReactNode };

export function Disc({ size, fill, rim, radius = size / 2, children }: Props) {
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, borderRadius: radius, backgroundColor: fill },
        rim !== undefined && { borderWidth: 2, borderColor: rim },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });
