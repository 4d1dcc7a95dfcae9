import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { deviceServices } from '@/lib/device';

function App() {
  return <AppRoot services={deviceServices} />;
}

registerRootComponent(App);
