import { expect, test } from '@jest/globals';

import { dark, light } from '../theme/palettes';

// WCAG's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const values = pair.map((colour) => luminance(colour) + 0.05);
  return Math.max(...values) / Math.min(...values);
}

test.each(Object.entries({ light, dark }))(
  'every %s text colour keeps a contrast of 4.5',
  (_, { colors, tones, gradients }) => {
    const grounds = [colors.page, colors.card, colors.quiet];
    const pairs = [
      ...Object.values(gradients).flatMap((stops) => stops.map((stop) => [colors.onSolid, stop])),
      ...Object.values(tones).flatMap(({ solid, ink, tint, onTint }) => [
        [colors.onSolid, solid],
        ...[...grounds, tint].flatMap((ground) =>
          [ink, onTint, colors.text, colors.muted].map((text) => [text, ground])
        ),
      ]),
    ];
    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  }
);
