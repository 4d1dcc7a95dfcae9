import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/layout/Avatar';
import { isApiError } from '@/lib/api';
import { PIN_LENGTH, PIN_LOCK_MINUTES } from '@/schemas/limits';

import { useChildSignIn } from '../data/useChildSignIn';
import type { RosterChild } from '../data/useRoster';
import { AuthScaffold } from './AuthScaffold';
import { PinLock } from './PinLock';
import { PinPad } from './PinPad';
import { PinProgress } from './PinProgress';
import { useCountdown } from './useCountdown';

type Props = { familyCode: string; child: RosterChild };

export function PinEntry({ familyCode, child }: Props) {
  const { t } = useTranslation('auth');
  const [pin, setPin] = useState('');
  const [lockSeconds, startLock] = useCountdown();
  const signIn = useChildSignIn(familyCode, child);
  const locked = lockSeconds > 0;

  const onError = (error: unknown) => {
    setPin('');
    if (!isApiError(error, 'profile_locked')) return;
    startLock(error.details.retryAfterSeconds ?? PIN_LOCK_MINUTES * 60);
    signIn.reset();
  };
  const change = (next: string) => {
    setPin(next);
    if (next.length === PIN_LENGTH) signIn.mutate(next, { onError });
  };

  return (
    <AuthScaffold
      back="/sign-in/child"
      picture={(size) => <Avatar name={child.name} size={size} ringed />}
      title={child.name}
      subtitle={locked ? undefined : t('pin.prompt')}
    >
      {locked ? (
        <PinLock secondsLeft={lockSeconds} />
      ) : (
        <>
          <PinProgress entered={pin.length} error={signIn.error} />
          <PinPad pin={pin} disabled={pin.length === PIN_LENGTH} onChange={change} />
        </>
      )}
    </AuthScaffold>
  );
}
