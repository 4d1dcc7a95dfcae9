import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/forms/Touchable';
import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';

type Props = {
  title?: string;
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Card({ title, onPress, style, children, ...props }: Props) {
  const styles = useStyles();
  const content = (
    <>
      {title ? (
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
      ) : null}
      {children}
    </>
  );
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={[styles.card, style]}>
      {content}
    </Touchable>
  ) : (
    <View role="group" aria-label={title} {...props} style={[styles.card, style]}>
      {content}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, shadow }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadow.card,
  },
}));
