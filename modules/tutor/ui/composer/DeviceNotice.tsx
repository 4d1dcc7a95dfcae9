import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { useLinks } from '@/components/useLinks';

import type { SpeechProblem } from '../../data/useDictation';
import type { PhotoProblem } from '../../data/useDraftPhoto';

export type DeviceProblem = SpeechProblem | PhotoProblem;

type Props = { problem: DeviceProblem; onClose: () => void };

/** Says why the microphone or camera gave nothing. Only a refusal can be undone in settings. */
export function DeviceNotice({ problem, onClose }: Props) {
  const { t } = useTranslation('tutor', { keyPrefix: 'device' });
  const { openSettings } = useLinks();

  return (
    <Notice
      tone="amber"
      icon={problem.startsWith('speech') ? 'mic-off' : 'camera-off'}
      message={t(problem)}
      onClose={onClose}
      action={
        problem.endsWith('denied') ? { label: t('openSettings'), onPress: openSettings } : undefined
      }
    />
  );
}
