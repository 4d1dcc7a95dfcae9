import type { Billing } from './billing';
import type { FacebookLogin } from './facebook';
import type { Haptics } from './haptics';
import type { Links } from './links';
import type { Photos } from './photos';
import type { PushGateway } from './push';
import type { ReadAloud } from './read-aloud';
import type { SecureStore } from './secure-store';
import type { Sharing } from './sharing';
import type { SpeechRecognizer } from './speech';

/**
 * Everything that touches the device. An entry point hands it to the app.
 * Refusals and failures come back as results, so callers need no try/catch.
 */
export interface Services {
  secureStore: SecureStore;
  photos: Photos;
  speech: SpeechRecognizer;
  readAloud: ReadAloud;
  push: PushGateway;
  facebook: FacebookLogin;
  billing: Billing;
  links: Links;
  sharing: Sharing;
  haptics: Haptics;
}
