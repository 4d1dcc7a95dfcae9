import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SceneDrawing } from '@/components/art/SceneDrawing';
import { QueryView } from '@/components/feedback/QueryView';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { Card } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { goBack } from '@/lib/navigation';
import { makeStyles } from '@/lib/theme';
import { useFamily } from '@/modules/auth/data/useFamily';
import { EmailCodeForm } from '@/modules/auth/ui/EmailCodeForm';
import type { EmailProof } from '@/schemas/auth';
import { showToast } from '@/state/toast';

import { setEmailSignIn } from '../data/family-changes';

export function EmailScreen() {
  const styles = useStyles();
  const { t } = useTranslation('settings');
  const query = useFamily();
  const [done, setDone] = useState(false);
  const [unsaved, setUnsaved] = useState(false);

  // From an effect, so that a slow answer can't close a screen that the parent has moved on to.
  useEffect(() => {
    if (done) goBack('/parent/settings');
  }, [done]);

  async function save(proof: EmailProof) {
    await setEmailSignIn(proof);
    showToast(t('email.saved'));
    setDone(true);
  }

  return (
    <Screen width="form" header={<Header title={t('email.title')} back="/parent/settings" />}>
      <QueryView query={query}>
        {({ email, hasEmailSignIn }) => (
          <>
            <View style={styles.intro}>
              <SceneDrawing scene="mail" size={128} />
              <Text color="muted" center style={styles.purpose}>
                {hasEmailSignIn && email
                  ? t('email.change.purpose', { email })
                  : t('email.add.purpose')}
              </Text>
            </View>
            <Card>
              <EmailCodeForm
                initialEmail={hasEmailSignIn ? undefined : (email ?? undefined)}
                submitLabel={t('email.confirm')}
                onType={(address) => setUnsaved(address.trim() !== '')}
                onVerify={save}
              />
            </Card>
          </>
        )}
      </QueryView>
      <DiscardGuard unsaved={unsaved && !done} />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  intro: { alignItems: 'center', gap: space.sm },
  purpose: { alignSelf: 'stretch' },
}));
