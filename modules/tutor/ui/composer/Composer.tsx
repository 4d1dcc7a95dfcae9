import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/forms/IconButton';
import { useIsOnline } from '@/lib/connection';
import { makeStyles } from '@/lib/theme';
import type { SubjectKey } from '@/schemas/subjects';
import { editDraft, useDraft, type DraftPlace } from '@/state/drafts';

import { useDictation } from '../../data/useDictation';
import { useDraftPhoto } from '../../data/useDraftPhoto';
import { isSendable } from '../../logic/draft';
import { signsFor } from '../../logic/signs';
import { DeviceNotice, type DeviceProblem } from './DeviceNotice';
import { DictationButtons } from './DictationButtons';
import { DraftField } from './DraftField';
import { LengthNote } from './LengthNote';
import { Listening } from './Listening';
import { PhotoButton } from './PhotoButton';
import { PhotoPreview } from './PhotoPreview';
import { SignKeys } from './SignKeys';
import { useCursor } from './useCursor';
import { useFoldedTools } from './useFoldedTools';

type Props = {
  place: DraftPlace;
  subjectKey: SubjectKey | null;
  /** A chat's composer has its own Send. A new question's has more room, and Start below it. */
  send?: { onPress: () => void; waiting: boolean };
};

/** Reads the draft itself, so that typing draws nothing but the composer again. */
export function Composer({ place, subjectKey, send }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('tutor');
  const online = useIsOnline();
  const draft = useDraft(place);
  const text = draft?.text ?? '';
  const roomy = !send;

  const [problem, setProblem] = useState<DeviceProblem | null>(null);
  const dictation = useDictation(place, setProblem);
  const photo = useDraftPhoto(place, setProblem);
  const tools = useFoldedTools(!roomy && signsFor(subjectKey).length > 0);
  const { field, insert } = useCursor(text, (typed) => {
    dictation.interrupt();
    setProblem(null);
    editDraft(place, { text: typed });
  });

  const notice = problem && <DeviceNotice problem={problem} onClose={() => setProblem(null)} />;
  const keys = dictation.listening ? (
    <Listening />
  ) : (
    <SignKeys subjectKey={subjectKey} onPress={insert} />
  );
  return (
    <View style={styles.composer}>
      {!roomy && notice}
      {draft?.photo && <PhotoPreview photo={draft.photo} onRemove={photo.remove} />}
      <View style={styles.row}>
        <DraftField
          {...field}
          onChangeText={(typed) => {
            tools.setTyping(typed !== '');
            field.onChangeText(typed);
          }}
          roomy={roomy}
          aria-label={t(`composer.${place.screen}.label`)}
          placeholder={t(`composer.${place.screen}.placeholder`)}
        />
        {send && (
          <IconButton
            icon="arrow-up"
            label={t('composer.send')}
            variant="solid"
            tone="blue"
            disabled={!online || send.waiting || !isSendable(draft)}
            onPress={() => {
              dictation.interrupt();
              setProblem(null);
              tools.setTyping(false);
              send.onPress();
            }}
          />
        )}
      </View>
      <LengthNote text={text} />
      {roomy && keys}
      {roomy && notice}
      <View style={[styles.row, roomy && styles.wrapping]}>
        {tools.folded ? (
          <IconButton
            icon="chevron-right"
            label={t('composer.tools')}
            variant="soft"
            tone="blue"
            onPress={() => tools.setTyping(false)}
          />
        ) : (
          <>
            <PhotoButton roomy={roomy} onPick={photo.pick} />
            <DictationButtons
              roomy={roomy}
              listening={dictation.listening}
              onPress={dictation.toggle}
            />
          </>
        )}
        {!roomy && keys}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  composer: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  wrapping: { flexWrap: 'wrap' },
}));
