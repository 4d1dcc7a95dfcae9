import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

import { SubjectDrawing } from '@/components/art/SubjectDrawing';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { useSubjectName } from '@/lib/i18n/useSubjectName';
import { makeStyles, useIsTablet } from '@/lib/theme';
import type { SubjectLabel } from '@/schemas/subjects';

type Props = { subjects: SubjectLabel[] };

const PHONE = { narrowestCell: 150, drawingSize: 72, type: 'strong', letterWidth: 9.5 } as const;
const TABLET = { narrowestCell: 240, drawingSize: 148, type: 'header', letterWidth: 12 } as const;
const MAX_COLUMNS = 4;
const CELL_MARGINS = 40;

export function SubjectGrid({ subjects }: Props) {
  const styles = useStyles();
  const subjectName = useSubjectName();
  const { narrowestCell, drawingSize, type, letterWidth } = useIsTablet() ? TABLET : PHONE;
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.min(MAX_COLUMNS, Math.floor(width / fontScale / narrowestCell)) || 1;

  function cellWidth(name: string) {
    const longestWord = Math.max(...name.split(/[\s-]/).map(({ length }) => length));
    const fitsOneColumn = longestWord * letterWidth * fontScale < width / columns - CELL_MARGINS;
    return `${(99.9 / columns) * (fitsOneColumn ? 1 : Math.min(2, columns))}%` as const;
  }

  return (
    <View style={styles.grid}>
      {subjects.map((subject) => (
        <View key={subject.id} style={[styles.cell, { width: cellWidth(subjectName(subject)) }]}>
          <Card style={styles.card} onPress={() => router.navigate(`/child/ask/${subject.id}`)}>
            <SubjectDrawing subjectKey={subject.key} size={drawingSize} />
            <Text variant={type} center style={styles.name}>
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
