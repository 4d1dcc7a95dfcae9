import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { SceneDrawing, type Scene } from '@/components/art/SceneDrawing';
import { Button } from '@/components/forms/Button';
import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';

type Props = {
  scene: Scene;
  title: string;
  message: string;
  action?: ComponentProps<typeof Button>;
};

export function EmptyState({ scene, title, message, action }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <SceneDrawing scene={scene} />
      <Text role="heading" variant="header" center style={styles.text}>
        {title}
      </Text>
      <Text color="muted" center style={styles.text}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  text: { width: '100%', maxWidth: 360 },
  action: { marginTop: space.md, paddingHorizontal: space.xxl },
}));
