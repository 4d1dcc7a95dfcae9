import Feather from '@expo/vector-icons/Feather';
import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { watchRevocations } from '@/lib/api/revocations';
import { watchConnection } from '@/lib/connection';
import { queryClient } from '@/lib/query-client';
import { ServicesProvider, type Services } from '@/lib/services';
import { FONT_FILES } from '@/lib/theme/typography';
import { restoreDrafts } from '@/state/drafts';
import { restorePreferences } from '@/state/preferences';
import { restoreSignIn } from '@/state/sign-in';

type Props = { services: Services; children: ReactNode };

/** Holds the splash until the fonts, the language, the drafts and the sign-in are read. */
export function AppProviders({ services, children }: Props) {
  const [ready, setReady] = useState(false);

  useEffect(() => watchConnection(), []);
  useEffect(() => watchRevocations(services.secureStore), [services]);
  useEffect(() => {
    // Whichever of these fails, the app still opens: in the system's font, or signed out.
    void Promise.allSettled([
      loadAsync(FONT_FILES),
      Feather.loadFont(),
      restorePreferences(),
      restoreDrafts(),
      restoreSignIn(services),
    ]).then(() => setReady(true));
  }, [services]);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  return (
    <ServicesProvider services={services}>
      <QueryClientProvider client={queryClient}>
        <KeyboardProvider>{ready && children}</KeyboardProvider>
      </QueryClientProvider>
    </ServicesProvider>
  );
}
