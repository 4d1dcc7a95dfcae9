// Fast Refresh in a browser needs this import to come first.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';

import { browserServices } from './device';

function DevApp() {
  return <AppRoot services={browserServices} />;
}

registerRootComponent(DevApp);
