import { Icon, type IconName } from '@/components/Icon';
import { makeStyles, useTheme, type Tone } from '@/lib/theme';

import { Touchable } from './Touchable';
import { buttonLook, type ButtonVariant } from './button-look';

type Props = {
  icon: IconName;
  /** Read out by screen readers. */
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  tone?: Tone;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = 'grey',
  disabled = false,
}: Props) {
  const styles = useStyles();
  const { surface, ink } = buttonLook(useTheme(), variant, tone);
  return (
    <Touchable
      aria-label={label}
      onPress={() => void onPress()}
      disabled={disabled}
      style={[styles.button, surface]}
    >
      <Icon name={icon} {...ink} />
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
