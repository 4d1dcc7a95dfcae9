import { useId, useState, type Ref } from 'react';
import { TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { makeStyles, useTheme } from '@/lib/theme';

export type TextFieldProps = TextInputProps & {
  label: string;
  hint?: string;
  error?: string;
  icon?: IconName;
  ref?: Ref<TextInputInstance>;
};

export function TextField({ label, hint, error, icon, style, ...input }: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const note = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View>
        <TextInput
          {...input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          // Phones ignore the two above.
          accessibilityHint={note}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            icon && styles.besideIcon,
            input.multiline && styles.multiline,
            focused && styles.focused,
            Boolean(error) && styles.invalid,
            style,
          ]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="muted" />
          </View>
        )}
      </View>
      {note ? (
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="secondary"
          color={error ? 'red' : 'muted'}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, typography, space, radius, size }) => ({
  field: { gap: space.xs },
  input: {
    // No line height: on iOS it pushes a single line off centre.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  besideIcon: { paddingLeft: size.disc },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  focused: {
    borderColor: tones.blue.vivid,
    outlineColor: tones.blue.vivid,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: tones.red.ink, outlineColor: tones.red.ink },
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: space.lg,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
