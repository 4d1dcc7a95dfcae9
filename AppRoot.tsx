import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders } from '@/components/AppProviders';
import type { Services } from '@/lib/services';

type Props = { services: Services };

const routes = require.context('./app', true, /\.tsx$/);

void preventAutoHideAsync();

export function AppRoot({ services }: Props) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
