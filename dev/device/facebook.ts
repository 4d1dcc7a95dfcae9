import { z } from 'zod';

import type { FacebookLogin } from '@/lib/services';

import { switches } from './switchboard';
import { choose } from './system-ui';
import { tabValue } from './tab-storage';

const ACCOUNTS = [
  { title: 'Olena Koval', body: 'Shares an e-mail address', token: 'dev-facebook:olena' },
  { title: 'Sam Carter', body: 'Has no e-mail address', token: 'dev-facebook:sam' },
];

const lastToken = tabValue('askling.device.facebook', z.string());

export const facebook: FacebookLogin = {
  get available() {
    return switches().facebook !== 'unavailable';
  },

  async signIn({ reauthenticate }) {
    const status = switches().facebook;
    if (status) return { status: status === 'cancelled' ? status : 'failed' };

    const remembered = reauthenticate ? undefined : lastToken.read();
    const accessToken = remembered ?? (await choose('Choose a Facebook account', ACCOUNTS))?.token;
    if (!accessToken) return { status: 'cancelled' };
    lastToken.write(accessToken);
    return { status: 'authorized', accessToken };
  },
};
