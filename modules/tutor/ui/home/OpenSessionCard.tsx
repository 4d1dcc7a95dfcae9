import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SubjectDrawing } from '@/components/art/SubjectDrawing';
import { Card } from '@/components/layout/Card';
import { IconDisc } from '@/components/layout/IconDisc';
import { Text } from '@/components/Text';
import { useSubjectName } from '@/lib/i18n/useSubjectName';
import type { Profile } from '@/schemas/sessions';

type Props = { session: NonNullable<Profile['openSession']> };

export function OpenSessionCard({ session: { id, subject, question } }: Props) {
  const { t } = useTranslation('tutor');
  const subjectName = useSubjectName();
  return (
    <Card style={styles.row} onPress={() => router.navigate(`/child/chat/${id}`)}>
      <SubjectDrawing subjectKey={subject.key} />
      <View style={styles.words}>
        <Text variant="label" color="green">
          {t('home.carryOn')}
        </Text>
        <Text variant="strong" numberOfLines={2}>
          {question || subjectName(subject)}
        </Text>
      </View>
      <IconDisc icon="arrow-right" size={40} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
