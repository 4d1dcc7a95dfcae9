import { useState, type Ref } from 'react';
import {
  TextInput,
  useWindowDimensions,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';

import { makeStyles, useTheme } from '@/lib/theme';

type Props = TextInputProps & { roomy: boolean; ref: Ref<TextInputInstance> };

// Leaves Photo and Speak in view on the smallest phone.
const SHARE_OF_SCREEN = 0.14;

/** Grows with its text. It has no `maxLength`, which would cut a long paste without a word. */
export function DraftField({ roomy, ...input }: Props) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const minHeight = Math.max(72, useWindowDimensions().height * SHARE_OF_SCREEN);
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      {...input}
      multiline
      // "x = 4" must not turn into "X = 4", nor a spelling exercise correct itself.
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      keyboardAppearance={scheme}
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={2}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.field, roomy && [styles.roomy, { minHeight }], focused && styles.focused]}
    />
  );
}

const useStyles = makeStyles(({ colors, tones, typography, space, radius, size }) => ({
  field: {
    flex: 1,
    // Phones grow a multiline field unasked; browsers need this.
    fieldSizing: 'content',
    minHeight: size.touch,
    maxHeight: 132,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: size.touch / 2,
    backgroundColor: colors.page,
  },
  roomy: {
    maxHeight: 200,
    paddingVertical: space.md,
    fontSize: typography.cardTitle.fontSize,
    textAlignVertical: 'top',
    borderRadius: radius.control,
  },
  focused: {
    borderColor: tones.blue.vivid,
    outlineColor: tones.blue.vivid,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
}));
