import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Dialog } from '@/components/feedback/Dialog';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { Button } from '@/components/forms/Button';
import { Text } from '@/components/Text';
import { useLinks } from '@/components/useLinks';
import { makeStyles } from '@/lib/theme';

import { useFacebookSignIn } from '../data/useFacebookSignIn';

const FACEBOOK_SITE = 'https://www.facebook.com/';

export function FacebookButtons() {
  const styles = useStyles();
  const { t } = useTranslation(['auth', 'common']);
  const { openPage } = useLinks();
  const { attempt, sameAccount, keep, drop } = useFacebookSignIn();

  return (
    <>
      <View style={styles.divider}>
        <View style={styles.rule} />
        <Text variant="secondary" color="muted">
          {t('parent.or')}
        </Text>
        <View style={styles.rule} />
      </View>
      <ErrorNotice error={attempt.error} />
      <View style={styles.buttons}>
        <Button
          variant="outline"
          tone="blue"
          icon="facebook"
          label={t('facebook.signIn')}
          busy={attempt.isPending}
          onPress={() => attempt.run({ anotherAccount: false })}
        />
        <Button
          compact
          variant="plain"
          tone="grey"
          label={t('facebook.another')}
          disabled={attempt.isPending}
          onPress={() => attempt.run({ anotherAccount: true })}
        />
      </View>
      <Dialog
        visible={sameAccount}
        icon="facebook"
        tone="blue"
        title={t('facebook.sameTitle')}
        message={t('facebook.sameMessage')}
        onClose={drop}
      >
        <Button
          tone="blue"
          icon="external-link"
          label={t('facebook.open')}
          onPress={async () => {
            await openPage(FACEBOOK_SITE);
            drop();
          }}
        />
        <Button variant="outline" tone="blue" label={t('facebook.keep')} onPress={keep} />
        <Button compact variant="plain" tone="grey" label={t('common:cancel')} onPress={drop} />
      </Dialog>
    </>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.divider },
  buttons: { gap: space.xs, marginBottom: -space.sm },
}));
