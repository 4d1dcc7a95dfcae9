import { getCalendars } from 'expo-localization';
import { useCallback } from 'react';

import { useCatchUp } from '@/lib/useCatchUp';
import { useFamily } from '@/modules/auth/data/useFamily';

import { changeFamily } from './family-changes';

/** Moves the family's weeks and quiet hours to the time zone of the parent's device. */
export function useDeviceTimeZone() {
  const saved = useFamily().data?.timezone;
  useCatchUp(
    useCallback(async () => {
      const timezone = getCalendars()[0].timeZone;
      if (saved && timezone && timezone !== saved) await changeFamily({ timezone });
    }, [saved])
  );
}
