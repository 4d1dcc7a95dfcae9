import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/lib/services';
import type { Message } from '@/schemas/sessions';
import { showToast } from '@/state/toast';

type Passage = Pick<Message, 'id' | 'text' | 'language'>;

/** Reads one passage at a time, and falls silent when the screen closes. */
export function useReadAloud() {
  const { readAloud } = useServices();
  const { t } = useTranslation('tutor');
  const [readingId, setReadingId] = useState<string | null>(null);
  useEffect(() => () => readAloud.stop(), [readAloud]);

  const toggle = useCallback(
    async ({ id, text, language }: Passage) => {
      if (id === readingId) {
        readAloud.stop();
        return;
      }
      setReadingId(id);
      const { status } = await readAloud.speak(text, language);
      setReadingId((current) => (current === id ? null : current));
      if (status === 'unavailable' || status === 'failed')
        showToast(t(`listen.${status}`), 'error');
    },
    [readAloud, readingId, t]
  );

  return { readingId, toggle };
}
