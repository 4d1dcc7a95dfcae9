import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { Button } from '@/components/forms/Button';
import { showToast } from '@/state/toast';

import { useSendCode } from '../data/useEmailSignIn';
import { asClock } from '../logic/clock';
import { useCountdown } from './useCountdown';

type Props = { email: string; onSent: () => void };

// A new code cancels the last, so give that one time to arrive.
const PAUSE_SECONDS = 30;

export function ResendCode({ email, onSent }: Props) {
  const { t } = useTranslation('auth');
  const [secondsLeft, startCountdown] = useCountdown(PAUSE_SECONDS);
  const sendCode = useSendCode();
  const onSuccess = () => {
    startCountdown(PAUSE_SECONDS);
    showToast(t('email.resent'));
    onSent();
  };

  return (
    <>
      <ErrorNotice error={sendCode.error} />
      <Button
        compact
        variant="outline"
        tone="grey"
        label={
          secondsLeft > 0 ? t('email.resendIn', { time: asClock(secondsLeft) }) : t('email.resend')
        }
        disabled={secondsLeft > 0}
        busy={sendCode.isPending}
        onPress={() => sendCode.run(email, { onSuccess })}
      />
    </>
  );
}
