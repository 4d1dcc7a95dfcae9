import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { ConfirmRow } from '@/components/settings/ConfirmRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { useServices } from '@/lib/services';
import { useSignOut } from '@/modules/auth/data/useSignOut';
import { ManageButton } from '@/modules/billing/ui/ManageButton';
import type { Family } from '@/schemas/family';
import { usePreferences } from '@/state/preferences';
import { showToast } from '@/state/toast';

import { deleteFamily } from '../data/family-changes';

/** Signing out needs no family, so it also works when that won't load. */
type Props = { family?: Family };

export function LeavingGroup({ family }: Props) {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const { photos } = useServices();
  const signOut = useSignOut();
  const cameByFacebook = usePreferences(({ facebookFamilyId }) => facebookFamilyId === family?.id);

  return (
    <SettingsGroup>
      {cameByFacebook && (
        <ConfirmRow
          icon="facebook"
          label={t('auth:facebook.another')}
          question={t('facebook.question')}
          consequence={t('facebook.consequence', { button: t('auth:facebook.another') })}
          confirmLabel={t('facebook.confirm')}
          onConfirm={async () => {
            await signOut();
            router.push('/sign-in/parent');
          }}
        />
      )}
      <ConfirmRow
        icon="log-out"
        label={t('common:signOut')}
        question={t('signOut.question')}
        consequence={t('signOut.consequence')}
        confirmLabel={t('common:signOut')}
        onConfirm={signOut}
      />
      {family && (
        <ConfirmRow
          destructive
          icon="trash-2"
          tone="red"
          label={t('remove.label')}
          question={t('remove.question')}
          consequence={t('remove.consequence')}
          confirmLabel={t('remove.confirm')}
          onConfirm={async () => {
            await deleteFamily(family, photos);
            await signOut();
            showToast(t('remove.done'));
          }}
        >
          <Notice tone="violet" icon="credit-card" message={t('remove.subscription')} />
          {family.subscriptionStatus !== 'trial' && <ManageButton />}
        </ConfirmRow>
      )}
    </SettingsGroup>
  );
}
