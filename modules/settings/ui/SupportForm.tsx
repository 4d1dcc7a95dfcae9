import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { Button } from '@/components/forms/Button';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { FormField } from '@/components/forms/FormField';
import { api, unwrap } from '@/lib/api';
import { makeStyles } from '@/lib/theme';
import { useAction } from '@/lib/useAction';
import { useFamily } from '@/modules/auth/data/useFamily';
import { supportRequestSchema, type SupportRequest } from '@/schemas/support';

const resolver = zodResolver(supportRequestSchema);

export function SupportForm() {
  const styles = useStyles();
  const { t } = useTranslation('settings');
  const email = useFamily().data?.email;
  const { control, formState, handleSubmit, reset } = useForm({
    resolver,
    defaultValues: { replyTo: email ?? '', text: '' },
  });
  const send = useAction({
    mutationFn: (json: SupportRequest) => unwrap(api.support.$post({ json })),
    onSuccess: (_, { replyTo }) => reset({ replyTo, text: '' }),
  });
  useAnnouncement(send.isSuccess ? t('support.sent.title') : undefined);

  if (send.isSuccess) {
    return (
      <EmptyState
        scene="mail"
        title={t('support.sent.title')}
        message={t('support.sent.message', { email: send.variables.replyTo })}
        action={{ label: t('support.sent.again'), variant: 'soft', onPress: send.reset }}
      />
    );
  }
  return (
    <View style={styles.form}>
      <FormField
        control={control}
        name="replyTo"
        icon="mail"
        label={t('support.replyTo')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="text"
        multiline
        label={t('support.message')}
        hint={t('support.messageHint')}
      />
      <ErrorNotice error={send.error} />
      <Button
        icon="send"
        label={t('support.send')}
        busy={send.isPending}
        onPress={handleSubmit((entry) => send.run(entry))}
      />
      <DiscardGuard unsaved={formState.isDirty} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ form: { gap: space.md, padding: space.lg } }));
