import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { Button } from '@/components/forms/Button';
import { IconDisc } from '@/components/layout/IconDisc';
import { Text } from '@/components/Text';
import { useLinks } from '@/components/useLinks';
import { makeStyles } from '@/lib/theme';

import { useConsent } from '../data/useConsent';
import { useFamily } from '../data/useFamily';
import { useSignOut } from '../data/useSignOut';
import { AuthScaffold } from './AuthScaffold';
import { FamilyCodePanel } from './FamilyCodePanel';

const FACTS = [
  { key: 'stored', icon: 'lock', tone: 'green' },
  { key: 'model', icon: 'cpu', tone: 'blue' },
  { key: 'control', icon: 'sliders', tone: 'violet' },
] as const;

export function ConsentScreen() {
  const styles = useStyles();
  const { t } = useTranslation(['auth', 'common']);
  const { openLegalPage } = useLinks();
  const family = useFamily().data;
  const consent = useConsent();
  const signOut = useSignOut();

  return (
    <AuthScaffold title={t('consent.title')} subtitle={t('consent.subtitle')}>
      {family && <FamilyCodePanel code={family.familyCode} hint={t('consent.codeHint')} />}
      {FACTS.map(({ key, ...disc }) => (
        <View key={key} style={styles.fact}>
          <IconDisc {...disc} size={40} soft />
          <View style={styles.texts}>
            <Text role="heading" variant="strong">
              {t(`consent.${key}.title`)}
            </Text>
            <Text variant="secondary" color="muted">
              {t(`consent.${key}.text`)}
            </Text>
          </View>
        </View>
      ))}
      <Button
        compact
        variant="outline"
        icon="external-link"
        label={t('consent.privacy')}
        onPress={() => openLegalPage('privacy')}
      />
      <Text variant="secondary" color="muted" center>
        {t('consent.declaration')}
      </Text>
      <ErrorNotice error={consent.error} />
      <Button label={t('consent.agree')} busy={consent.isPending} onPress={() => consent.run()} />
      <Button compact variant="plain" tone="grey" label={t('common:signOut')} onPress={signOut} />
    </AuthScaffold>
  );
}

const useStyles = makeStyles(({ space }) => ({
  fact: { flexDirection: 'row', gap: space.md },
  texts: { flex: 1 },
}));
