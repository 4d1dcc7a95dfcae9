import { useEffect, useState } from 'react';

import { useServices, type Dictation, type DictationResult } from '@/lib/services';
import { editDraft, getDraft, type DraftPlace } from '@/state/drafts';

import { appendWords } from '../logic/draft';
import { useLessonLanguage } from './useLessonLanguage';

export type SpeechProblem = `speech.${Exclude<DictationResult['status'], 'heard' | 'cancelled'>}`;

/** Adds what the child says to the draft, word by word. It never sends. */
export function useDictation(place: DraftPlace, report: (problem: SpeechProblem | null) => void) {
  const { speech, haptics } = useServices();
  const language = useLessonLanguage();
  const [running, setRunning] = useState<Dictation | null>(null);
  useEffect(() => () => running?.cancel(), [running]);

  async function listen() {
    report(null);
    haptics.play('selection');
    const typed = getDraft(place)?.text ?? '';
    const write = (words: string) =>
      editDraft(place, { text: appendWords(typed, words), dictated: true });

    const dictation = speech.listen({ language, onPartial: write });
    setRunning(dictation);
    const result = await dictation.result;
    setRunning((current) => (current === dictation ? null : current));

    if (result.status === 'heard') write(result.text);
    else if (result.status !== 'cancelled') report(`speech.${result.status}`);
  }

  return {
    listening: running !== null,
    toggle: () => (running ? running.stop() : listen()),
    /** Keeps the words already written and takes no more, so that none overwrite an edit. */
    interrupt: () => running?.cancel(),
  };
}
