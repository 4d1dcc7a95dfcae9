import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { makeStyles, useInk, useTheme, type Tone } from '@/lib/theme';

import { Touchable } from './Touchable';
import { buttonLook, type ButtonVariant } from './button-look';

type Props = {
  icon: IconName;
  /** Read out by screen readers. */
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  tone?: Tone;
  busy?: boolean;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = 'grey',
  busy = false,
  disabled = false,
}: Props) {
  const styles = useStyles();
  const { surface, ink } = buttonLook(useTheme(), variant, tone);
  const spinnerColor = useInk(ink.color, ink.onTint);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={() => void onPress()}
      disabled={disabled || busy}
      style={[styles.button, surface]}
    >
      {busy ? (
        <ActivityIndicator color={spinnerColor} aria-hidden />
      ) : (
        <Icon name={icon} {...ink} />
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius, size }) => ({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
}));
