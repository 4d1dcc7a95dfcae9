import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/forms/Chip';
import { ChipRow } from '@/components/forms/ChipRow';
import { makeStyles } from '@/lib/theme';
import type { LessonLanguage } from '@/schemas/languages';
import { editDraft, useDraft, type DraftPlace } from '@/state/drafts';

import { STARTERS } from '../../logic/lesson-languages';
import { useKeyboardCrowdsOut } from './useKeyboardCrowdsOut';

type Props = { place: DraftPlace; language: LessonLanguage; waiting: boolean; onSend: () => void };

const CHIPS = [
  { phrase: 'start', icon: 'compass' },
  { phrase: 'hint', icon: 'zap' },
  { phrase: 'stuck', icon: 'help-circle' },
] as const;

export function Starters({ place, language, waiting, onSend }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('tutor');
  const cramped = useKeyboardCrowdsOut('extras');
  const draft = useDraft(place);
  if (cramped) return null;

  return (
    <View style={styles.starters}>
      <ChipRow label={t('starters')}>
        {CHIPS.map(({ phrase, icon }) => (
          <Chip
            key={phrase}
            icon={icon}
            // Faded and not hidden, or the chat would jump at the first letter and at every reply.
            disabled={Boolean(draft) || waiting}
            label={STARTERS[language][phrase]}
            onPress={() => {
              editDraft(place, { text: STARTERS[language][phrase] });
              onSend();
            }}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  starters: { paddingTop: space.xs, paddingBottom: space.sm },
}));
