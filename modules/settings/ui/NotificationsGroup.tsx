import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/settings/ChoiceRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SwitchRow } from '@/components/settings/SwitchRow';
import { useInstantSave } from '@/components/settings/useInstantSave';
import { PermissionRow } from '@/modules/notifications/ui/PermissionRow';
import type { Family, FamilyChanges } from '@/schemas/family';
import { INACTIVITY_DAYS, valuesOf } from '@/schemas/limits';

import { changeFamily } from '../data/family-changes';

type Props = { family: Family };

const DAYS = valuesOf(INACTIVITY_DAYS);

function useSetting<Name extends keyof FamilyChanges>(family: Family, name: Name) {
  return useInstantSave(family[name], (value) => changeFamily({ [name]: value }));
}

export function NotificationsGroup({ family }: Props) {
  const { t } = useTranslation('notifications');
  const sessionEnd = useSetting(family, 'notifySessionEnd');
  const weekly = useSetting(family, 'notifyWeekly');
  const inactivity = useSetting(family, 'notifyInactivity');
  const inactivityDays = useSetting(family, 'inactivityDays');

  return (
    <SettingsGroup title={t('title')} note={t(family.email ? 'noteWithMail' : 'note')}>
      <PermissionRow />
      <SwitchRow
        {...sessionEnd}
        icon="check-circle"
        label={t('sessionEnd.label')}
        description={t('sessionEnd.description')}
      />
      <SwitchRow
        {...weekly}
        icon="pie-chart"
        label={t('weekly.label')}
        description={t('weekly.description')}
      />
      <SwitchRow
        {...inactivity}
        icon="moon"
        label={t('inactivity.label')}
        description={t('inactivity.description')}
      />
      <ChoiceRow
        {...inactivityDays}
        icon="calendar"
        label={t('inactivity.after')}
        disabled={!inactivity.value}
        options={DAYS.map((count) => ({ value: count, label: t('inactivity.days', { count }) }))}
      />
    </SettingsGroup>
  );
}
