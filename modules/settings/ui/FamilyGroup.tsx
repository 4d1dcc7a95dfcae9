import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmRow } from '@/components/settings/ConfirmRow';
import { LinkRow } from '@/components/settings/LinkRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { makeStyles } from '@/lib/theme';
import { FamilyCodePanel } from '@/modules/auth/ui/FamilyCodePanel';
import { useSubjects } from '@/modules/subjects/data/useSubjects';
import type { Family } from '@/schemas/family';
import { showToast } from '@/state/toast';

import { regenerateCode } from '../data/family-changes';

type Props = { family: Family };

export function FamilyGroup({ family }: Props) {
  const styles = useStyles();
  const { t } = useTranslation(['settings', 'subjects']);
  const subjects = useSubjects().data;
  const shown = subjects?.filter(({ hidden }) => !hidden).length ?? 0;

  return (
    <SettingsGroup title={t('groups.family')}>
      <View style={styles.code}>
        <FamilyCodePanel code={family.familyCode} hint={t('codeHint')} />
      </View>
      <ConfirmRow
        destructive
        icon="refresh-cw"
        label={t('newCode.label')}
        description={t('newCode.description')}
        question={t('newCode.question')}
        consequence={t('newCode.consequence')}
        confirmLabel={t('newCode.confirm')}
        onConfirm={async () => {
          await regenerateCode(family);
          showToast(t('newCode.done'));
        }}
      />
      <LinkRow
        icon="book-open"
        label={t('subjects:title')}
        description={t('subjects:description')}
        value={subjects && t('subjects:shown', { shown, total: subjects.length })}
        onPress={() => router.navigate('/parent/subjects')}
      />
    </SettingsGroup>
  );
}

const useStyles = makeStyles(({ space }) => ({ code: { padding: space.md } }));
