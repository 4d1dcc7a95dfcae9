import { takeTurns } from '@/lib/device/take-turns';
import type { Services } from '@/lib/services';

import { billing } from './billing';
import { facebook } from './facebook';
import { links } from './links';
import { photos } from './photos';
import { push } from './push';
import { readAloud } from './read-aloud';
import { secureStore } from './secure-store';
import { sharing } from './sharing';
import { speech } from './speech';
import { recordCall } from './switchboard';

export const browserServices: Services = {
  secureStore,
  photos,
  ...takeTurns({ speech, readAloud }),
  push,
  facebook,
  billing,
  links,
  sharing,
  haptics: { play: (cue) => recordCall({ call: 'haptics', cue }) },
};
