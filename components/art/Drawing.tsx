import { StyleSheet, View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import type { Shape } from './shapes/pen';

type Props = {
  shapes: Shape[];
  /** The width and height that the shapes were drawn on. */
  canvas: [number, number];
  width: number;
  radius?: number;
};

/** Drawings only decorate: the text beside them carries the meaning, so screen readers skip them. */
export function Drawing({ shapes, canvas: [across, down], width, radius }: Props) {
  const height = (width * down) / across;
  return (
    <View aria-hidden style={[styles.frame, { width, height, borderRadius: radius }]}>
      <Svg width={width} height={height} viewBox={`0 0 ${across} ${down}`}>
        <G strokeLinecap="round" strokeLinejoin="round">
          {shapes.map((shape, index) => (
            <Path key={index} {...shape} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
