import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { FormField } from '@/components/forms/FormField';
import { isApiError } from '@/lib/api';
import { useErrorMessage } from '@/lib/i18n/useErrorMessage';
import { useAction } from '@/lib/useAction';
import { emailProofSchema, type EmailProof } from '@/schemas/auth';
import { EMAIL_CODE_MINUTES } from '@/schemas/limits';

import { findEmailCode } from '../logic/email-code';
import { codeStyle } from './code-style';
import { ResendCode } from './ResendCode';

type Props = {
  email: string;
  submitLabel: string;
  onVerify: (proof: EmailProof) => Promise<unknown>;
  onChangeAddress: () => void;
};

const resolver = zodResolver(emailProofSchema);

export function CodeStep({ email, submitLabel, onVerify, onChangeAddress }: Props) {
  const { t } = useTranslation('auth');
  const errorMessage = useErrorMessage();
  const form = useForm({
    resolver,
    defaultValues: { email, code: '' },
    reValidateMode: 'onSubmit',
  });
  const verify = useAction({ mutationFn: (proof: EmailProof) => onVerify(proof) });
  const wrongCode = isApiError(verify.error, 'wrong_code');

  const submit = form.handleSubmit((proof) => verify.run(proof));
  const submitWhenWhole = (text: string) => {
    form.clearErrors();
    if (verify.isError) verify.reset();
    const code = findEmailCode(text);
    if (!code) return;
    form.setValue('code', code);
    void submit();
  };

  return (
    <>
      <Notice tone="green" icon="mail" title={t('email.sent')} message={email} />
      <FormField
        control={form.control}
        name="code"
        label={t('email.codeLabel')}
        hint={t('email.codeHint', { count: EMAIL_CODE_MINUTES })}
        error={wrongCode ? errorMessage(verify.error) : undefined}
        style={codeStyle}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={submitWhenWhole}
        onSubmitEditing={() => void submit()}
      />
      {!wrongCode && <ErrorNotice error={verify.error} />}
      <Button label={submitLabel} busy={verify.isPending} onPress={submit} />
      <ResendCode
        email={email}
        onSent={() => {
          form.reset();
          verify.reset();
        }}
      />
      <Button compact variant="plain" label={t('email.change')} onPress={onChangeAddress} />
    </>
  );
}
