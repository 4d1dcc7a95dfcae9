import { router } from 'expo-router';

import { rememberFamilyCode } from '@/state/preferences';

import { useFamily } from './useFamily';
import { useSignOut } from './useSignOut';

/** Signs a parent or a child out, and opens their family's child picker. */
export function useHandOver() {
  const signOut = useSignOut();
  const familyCode = useFamily().data?.familyCode;
  return async () => {
    if (familyCode) rememberFamilyCode(familyCode);
    await signOut();
    router.push('/sign-in/child');
  };
}
