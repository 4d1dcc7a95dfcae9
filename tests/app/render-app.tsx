import { afterEach } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { cleanup } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/AppProviders';
import { queryClient } from '@/lib/query-client';
import type { Family } from '@/schemas/family';
import { forgetDraftsOf } from '@/state/drafts';
import { usePreferences } from '@/state/preferences';
import { SIGN_IN_KEY, signOut } from '@/state/sign-in';
import { hideToast } from '@/state/toast';

import { fakeApi } from './fake-api';
import { fakeServices } from './fake-services';

export { refusal } from './fake-api';

export const MIA = { id: '00000000-0000-4000-8000-000000000001', name: 'Mia' };

export const FAMILY: Family = {
  id: '00000000-0000-4000-8000-0000000000fa',
  familyCode: 'KX7P2M',
  consented: true,
  displayName: 'Olena',
  email: 'olena@askling.test',
  hasEmailSignIn: true,
  locale: 'en',
  timezone: 'Europe/London',
  inactivityDays: 3,
  notifySessionEnd: true,
  notifyInactivity: true,
  notifyWeekly: true,
  trialSessionsUsed: 0,
  subscriptionStatus: 'trial',
  subscriptionExpiresAt: null,
};

const PEOPLE = { parent: { role: 'parent' }, child: { role: 'child', ...MIA } };

afterEach(async () => {
  await cleanup();
  await signOut(fakeServices());
  queryClient.clear();
  forgetDraftsOf([MIA.id], fakeServices().photos);
  hideToast();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

/** Starts the whole app at `url`: signed out, or `as` the parent or the child. Timers are fake. */
export async function renderApp(
  url,
  { as = undefined, replies = {}, locale = 'en', familyCode = null, services = fakeServices() } = {}
) {
  const api = fakeApi({ 'GET /family': FAMILY, 'POST /auth/signout': {}, ...replies });
  usePreferences.setState({ ...usePreferences.getInitialState(), locale, familyCode });
  if (as) {
    const signIn = { id: 'sign-in', token: `${as}-token`, person: PEOPLE[as] };
    await services.secureStore.setItem(SIGN_IN_KEY, JSON.stringify(signIn));
  }

  const { getPathname } = await renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  return { ...api, services, getPathname };
}
