import { getCalendars } from 'expo-localization';

import { useLocale } from '@/lib/i18n';
import { queryClient } from '@/lib/query-client';
import { useServices } from '@/lib/services';
import { signIn } from '@/state/sign-in';

import { familyQuery } from './useFamily';

/** What e-mail and Facebook sign-in have in common. */
export function useParentSignIn() {
  const services = useServices();
  const locale = useLocale();
  return {
    /** The settings that a new family starts with. */
    defaults: () => ({ locale, timezone: getCalendars()[0].timeZone ?? 'UTC' }),
    // The family is loaded first, since it decides between the consent screen and the dashboard.
    enter: (token: string) =>
      signIn(services, token, { role: 'parent' }, () =>
        queryClient.query({ ...familyQuery, networkMode: 'always' })
      ),
  };
}
