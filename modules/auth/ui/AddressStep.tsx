import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { Button } from '@/components/forms/Button';
import { FormField } from '@/components/forms/FormField';
import { emailProofSchema } from '@/schemas/auth';

import { useSendCode } from '../data/useEmailSignIn';

type Props = {
  initialEmail: string;
  onType?: (text: string) => void;
  onSent: (email: string) => void;
};

const resolver = zodResolver(emailProofSchema.pick({ email: true }));

export function AddressStep({ initialEmail, onType, onSent }: Props) {
  const { t } = useTranslation('auth');
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: initialEmail } });
  const sendCode = useSendCode();
  const submit = handleSubmit(({ email }) => {
    sendCode.run(email, { onSuccess: () => onSent(email) });
  });

  return (
    <>
      <FormField
        control={control}
        name="email"
        label={t('email.label')}
        hint={t('email.hint')}
        icon="mail"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={onType}
        onSubmitEditing={() => void submit()}
      />
      <ErrorNotice error={sendCode.error} />
      <Button label={t('email.send')} busy={sendCode.isPending} onPress={submit} />
    </>
  );
}
