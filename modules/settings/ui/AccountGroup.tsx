import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/settings/ChoiceRow';
import { LinkRow } from '@/components/settings/LinkRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { useInstantSave } from '@/components/settings/useInstantSave';
import { LOCALE_OPTIONS, useLocale } from '@/lib/i18n';
import type { Family } from '@/schemas/family';
import { chooseLocale } from '@/state/preferences';

import { changeFamily } from '../data/family-changes';

type Props = { family: Family };

export function AccountGroup({ family }: Props) {
  const { t } = useTranslation('settings');
  const screenLocale = useLocale();
  const familyLocale = useInstantSave(family.locale, (locale) => changeFamily({ locale }));
  const emailTask = family.hasEmailSignIn ? 'change' : 'add';

  return (
    <SettingsGroup title={t('groups.account')}>
      <LinkRow
        icon="user"
        label={t('name.label')}
        value={family.displayName || t('name.missing')}
        onPress={() => router.navigate('/parent/name')}
      />
      <LinkRow
        icon="mail"
        label={t(`email.${emailTask}.label`)}
        description={t(`email.${emailTask}.description`)}
        value={family.email ?? undefined}
        onPress={() => router.navigate('/parent/email')}
      />
      <ChoiceRow
        icon="globe"
        label={t('language.label')}
        description={t('language.description')}
        options={LOCALE_OPTIONS}
        value={screenLocale}
        onChange={(locale) => {
          chooseLocale(locale);
          familyLocale.onChange(locale);
        }}
      />
      {/* The two part ways after a failed save, or a choice made on another device. */}
      {familyLocale.value !== screenLocale && (
        <LinkRow
          icon="repeat"
          tone="amber"
          label={t('language.match')}
          description={t(`language.sentIn.${familyLocale.value}`)}
          onPress={() => familyLocale.onChange(screenLocale)}
        />
      )}
    </SettingsGroup>
  );
}
