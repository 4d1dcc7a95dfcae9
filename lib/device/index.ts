import type { Services } from '@/lib/services';

import { billing } from './billing';
import { createFacebookLogin } from './facebook';
import { haptics } from './haptics';
import { links } from './links';
import { photos } from './photos';
import { push } from './push';
import { readAloud } from './read-aloud';
import { secureStore } from './secure-store';
import { createSharing } from './sharing';
import { speech } from './speech';
import { takeTurns } from './take-turns';

export const deviceServices: Services = {
  secureStore,
  photos,
  ...takeTurns({ speech, readAloud }),
  push,
  facebook: createFacebookLogin(process.env.EXPO_PUBLIC_FACEBOOK_APP_ID),
  billing,
  links,
  sharing: createSharing(),
  haptics,
};
