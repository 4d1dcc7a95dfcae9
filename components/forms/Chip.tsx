import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';

import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  /** Makes the chip one of a set of choices. Without it, the chip is a button. */
  selected?: boolean;
  icon?: IconName;
  /** For a label of a character or two, so that a row of them lines up. */
  round?: boolean;
  disabled?: boolean;
};

export function Chip({ label, selected, icon, round, ...props }: Props) {
  const styles = useStyles();
  const color = selected ? 'onSolid' : 'text';
  return (
    <Touchable
      aria-label={label}
      {...props}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={[styles.chip, round && styles.round, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones, space, radius, size }) => ({
  chip: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.panel,
    backgroundColor: colors.card,
  },
  round: { paddingHorizontal: space.xs },
  selected: { borderColor: tones.green.solid, backgroundColor: tones.green.solid },
  label: { flexShrink: 1 },
}));
