import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { makeStyles, useInk, useTheme, type Tone } from '@/lib/theme';

import { Touchable } from './Touchable';
import { buttonLook, type ButtonVariant } from './button-look';

type Props = {
  label: string;
  /** May be async, as `form.handleSubmit(…)` is. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  tone?: Tone;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'solid',
  tone = 'green',
  icon,
  compact,
  busy = false,
  disabled = false,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  const { surface, ink } = buttonLook(useTheme(), variant, tone);
  const spinnerColor = useInk(ink.color, ink.onTint);
  return (
    <Touchable
      aria-label={label}
      {...props}
      onPress={() => void onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, compact && styles.compact, surface, style]}
    >
      {busy && <ActivityIndicator color={spinnerColor} aria-hidden />}
      {!busy && icon && <Icon name={icon} size={compact ? 16 : 20} {...ink} />}
      <Text
        variant={compact ? 'label' : 'strong'}
        maxFontSizeMultiplier={compact ? 1.5 : 1.8}
        center
        style={styles.label}
        {...ink}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ space, radius, size }) => ({
  button: {
    maxWidth: '100%',
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
}));
