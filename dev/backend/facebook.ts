import type { Facebook, FacebookUser } from '../../backend/gateways/facebook.ts';

const USERS = new Map<string, FacebookUser>([
  ['dev-facebook:olena', { id: '1001', name: 'Olena Koval', email: 'olena.koval@askling.test' }],
  ['dev-facebook:sam', { id: '1002', name: 'Sam Carter', email: null }],
]);

export const facebookAccounts: Facebook = {
  identify: (accessToken) => Promise.resolve(USERS.get(accessToken)),
};
