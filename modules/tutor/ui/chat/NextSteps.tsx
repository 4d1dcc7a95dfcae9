import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/forms/Button';
import { makeStyles } from '@/lib/theme';

type Props = { subjectId: string };

export function NextSteps({ subjectId }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('tutor');
  return (
    <View style={styles.row}>
      <Button
        variant="outline"
        label={t('done')}
        onPress={() => router.dismissTo('/child')}
        style={styles.button}
      />
      <Button
        icon="plus"
        label={t('ask.title')}
        onPress={() => router.replace(`/child/ask/${subjectId}`)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.sm, padding: space.xs },
  button: { flexGrow: 1 },
}));
