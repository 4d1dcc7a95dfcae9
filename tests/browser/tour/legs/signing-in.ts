import { PIN_TRIES } from '../../../../schemas/limits.ts';
import {
  addChild,
  lastCodeFor,
  signInParent,
  uniqueEmail,
} from '../../../server/support/factories.ts';
import { typePin } from '../../support/sign-in.ts';
import { WORDS } from '../families.ts';
import type { Leg } from '../visitor.ts';

export const newParent: Leg = {
  routes: ['index', 'sign-in/parent', 'consent', '+not-found'],
  async walk({ page, backend, stop, press, fill, openTab }) {
    const email = uniqueEmail();
    await stop('welcome', 'auth:welcome.tagline');
    await press('auth:welcome.parent');
    await stop('address', 'auth:email.hint');
    await press('auth:email.send');
    await stop('address-missing', 'errors:reasons.email_format');
    await fill('auth:email.label', email);
    await press('auth:email.send');
    await stop('code', 'auth:email.sent');
    const code = lastCodeFor(backend, email);
    await fill('auth:email.codeLabel', code === '000000' ? '111111' : '000000');
    await stop('code-wrong', 'errors:codes.wrong_code');
    await fill('auth:email.codeLabel', code);
    await stop('consent', 'auth:consent.codeLabel');
    await press('auth:consent.agree');

    await stop('no-children', 'children:empty.title');
    await openTab('sessions');
    await stop('no-sessions', 'transcripts:empty.title');
    await openTab('summary');
    await stop('no-summary', 'summary:notYet.title');
    await page.goto('/nowhere');
    await stop('not-found', 'notFound.title');
  },
};

export const facebookParent: Leg = {
  routes: [],
  async walk({ page, backend, stop, peek, press, tap, openTab }) {
    // The account is shared with other tests, and each wants it new.
    const forgetFamilies = () => backend.db.run('DELETE FROM families');
    await forgetFamilies();
    await press('auth:welcome.parent');
    await press('auth:facebook.signIn');
    await tap('Sam Carter');
    await press('auth:consent.agree');
    await openTab('settings');
    await stop('no-address', 'settings:email.invitation.title');
    await peek('switch-account', 'auth:facebook.another');
    await press('auth:facebook.another');
    await press('settings:facebook.confirm');
    await page.waitForURL('/sign-in/parent');
    await press('auth:facebook.another');
    await tap('Sam Carter');
    await stop('same-account', 'auth:facebook.sameTitle');
    await forgetFamilies();
  },
};

export const childSignIn: Leg = {
  routes: ['sign-in/child', 'sign-in/pin'],
  async walk({ page, backend, locale, text, stop, press, tap, fill }) {
    const parent = await signInParent(backend, { locale });
    const { child, longName } = WORDS[locale];
    await press('auth:welcome.child');
    await stop('family-code', 'auth:code.subtitle');
    await fill('auth:code.label', '222222');
    await press('auth:code.submit');
    await stop('family-code-unknown', 'auth:code.unknown');
    await fill('auth:code.label', parent.familyCode);
    await press('auth:code.submit');
    await stop('no-names', 'auth:picker.emptyTitle');

    await addChild(parent, { name: child });
    await addChild(parent, { name: longName, pin: '7350' });
    await press('auth:picker.refresh');
    await stop('names', page.getByText(longName));
    await tap(longName);
    await typePin(page, '00');
    await stop('pin', 'auth:pin.prompt');
    await typePin(page, '00');
    await stop('pin-wrong', page.getByRole('alert'));
    for (let count = PIN_TRIES - 1; count > 0; count--) {
      await text('auth:pin.wrong', { count }).waitFor();
      await typePin(page, '0000');
    }
    await stop('locked', 'auth:pin.lockedTitle');
  },
};
