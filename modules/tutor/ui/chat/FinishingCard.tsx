import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SceneDrawing, type Scene } from '@/components/art/SceneDrawing';
import { Notice } from '@/components/feedback/Notice';
import { OutcomeBadge } from '@/components/feedback/OutcomeBadge';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';
import type { Outcome } from '@/schemas/sessions';
import { useDraft, type DraftPlace } from '@/state/drafts';

type Props = { outcome: Outcome; place: DraftPlace };

const SCENES: Record<Outcome, Scene> = {
  solved_alone: 'solved',
  solved_with_hints: 'solved',
  revealed: 'revealed',
  abandoned: 'sessions',
};

export function FinishingCard({ outcome, place }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('tutor', { keyPrefix: 'finish' });
  const unsent = useDraft(place)?.text.trim();
  return (
    <Card>
      <View style={styles.summary}>
        <SceneDrawing scene={SCENES[outcome]} size={132} />
        <OutcomeBadge outcome={outcome} />
        <Text role="heading" variant="title" center>
          {t(`${outcome}.title`)}
        </Text>
        <Text color="muted" center>
          {t(`${outcome}.message`)}
        </Text>
      </View>
      {unsent ? <Notice tone="grey" icon="edit-3" title={t('unsent')} message={unsent} /> : null}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  summary: { alignItems: 'center', gap: space.sm, paddingBottom: space.xs },
}));
