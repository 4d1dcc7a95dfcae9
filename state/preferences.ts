import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceLocale, i18n } from '@/lib/i18n';
import type { Locale } from '@/schemas/languages';

type Preferences = {
  /** Null until somebody chooses, so that the app follows the device. */
  locale: Locale | null;
  familyCode: string | null;
  /** Set for good once a family code has been remembered, since a child can clear the code. */
  sharedWithChildren: boolean;
  /** The family that Facebook last led to, which shows whether a change of account worked. */
  facebookFamilyId: string | null;
  notificationInvitationClosed: boolean;
};

/** What belongs to the device, and so outlasts a sign-out. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      locale: null,
      familyCode: null,
      sharedWithChildren: false,
      facebookFamilyId: null,
      notificationInvitationClosed: false,
    }),
    {
      name: 'askling.preferences',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }
  )
);

export async function restorePreferences() {
  await usePreferences.persist.rehydrate();
  await i18n.changeLanguage(usePreferences.getState().locale ?? deviceLocale());
}

export function chooseLocale(locale: Locale) {
  usePreferences.setState({ locale });
  void i18n.changeLanguage(locale);
}

export function rememberFamilyCode(familyCode: string | null) {
  usePreferences.setState({ familyCode, ...(familyCode && { sharedWithChildren: true }) });
}

export function rememberFacebookFamily(facebookFamilyId: string) {
  usePreferences.setState({ facebookFamilyId });
}

export function closeNotificationInvitation() {
  usePreferences.setState({ notificationInvitationClosed: true });
}
