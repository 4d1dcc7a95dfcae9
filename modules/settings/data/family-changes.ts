import { api, unwrap } from '@/lib/api';
import { queryClient } from '@/lib/query-client';
import type { Photos } from '@/lib/services';
import { familyQuery, showSaved } from '@/modules/auth/data/useFamily';
import type { EmailProof } from '@/schemas/auth';
import type { Family, FamilyChanges } from '@/schemas/family';
import { forgetDraftsOf } from '@/state/drafts';
import { rememberFamilyCode, usePreferences } from '@/state/preferences';

export async function changeFamily(json: FamilyChanges) {
  await showSaved(await unwrap(api.family.$patch({ json })));
}

export async function setEmailSignIn(json: EmailProof) {
  await showSaved(await unwrap(api.family.email.$post({ json })));
}

/** The code that this device remembers may be another family's, and is then left alone. */
function replaceRememberedCode({ familyCode }: Family, next: string | null) {
  if (usePreferences.getState().familyCode === familyCode) rememberFamilyCode(next);
}

export async function regenerateCode(family: Family) {
  const renewed = await unwrap(api.family.code.$post()).catch(async (error: unknown) => {
    // If only the answer was lost, the code on the screen no longer works.
    const current = await queryClient.query({
      ...familyQuery,
      networkMode: 'always',
      retry: false,
    });
    if (current.familyCode === family.familyCode) throw error;
    return current;
  });
  replaceRememberedCode(family, renewed.familyCode);
  await showSaved(renewed);
}

/** Also erases what a sign-out leaves on the device: the code and the children's drafts. */
export async function deleteFamily(family: Family, photos: Photos) {
  const childIds = (await unwrap(api.children.$get())).children.map(({ id }) => id);
  await api.family.$delete();
  forgetDraftsOf(childIds, photos);
  replaceRememberedCode(family, null);
}
