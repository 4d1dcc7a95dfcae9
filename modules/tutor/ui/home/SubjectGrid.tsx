import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

import { SubjectDrawing } from '@/components/art/SubjectDrawing';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { useSubjectName } from '@/lib/i18n/useSubjectName';
import { makeStyles, useIsTablet } from '@/lib/theme';
import type { SubjectLabel } from '@/schemas/subjects';

type Props = { subjects: SubjectLabel[] };

const NARROWEST_CELL = 150;
const MAX_COLUMNS = 4;

export function SubjectGrid({ subjects }: Props) {
  const styles = useStyles();
  const subjectName = useSubjectName();
  const drawingSize = useIsTablet() ? 112 : 72;
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.min(MAX_COLUMNS, Math.floor(width / fontScale / NARROWEST_CELL)) || 1;

  return (
    <View style={styles.grid}>
      {subjects.map((subject) => (
        <View key={subject.id} style={[styles.cell, { width: `${99.9 / columns}%` }]}>
          <Card style={styles.card} onPress={() => router.navigate(`/child/ask/${subject.id}`)}>
            <SubjectDrawing subjectKey={subject.key} size={drawingSize} />
            <Text variant="strong" center style={styles.name}>
              {subjectName(subject)}
            </Text>
          </Card>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
  card: { flexGrow: 1, alignItems: 'center', gap: space.sm, paddingHorizontal: space.sm },
  name: { alignSelf: 'stretch' },
}));
