import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { Button } from '@/components/forms/Button';
import { FormField } from '@/components/forms/FormField';
import { isApiError } from '@/lib/api';
import { childLookupSchema } from '@/schemas/auth';

import { useJoinFamily } from '../data/useRoster';
import { codeStyle } from './code-style';

const resolver = zodResolver(childLookupSchema);

export function FamilyCodeForm() {
  const { t } = useTranslation('auth');
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { familyCode: '' } });
  const join = useJoinFamily();
  const unknownCode = isApiError(join.error, 'not_found');
  const submit = handleSubmit(({ familyCode }) => join.run(familyCode));

  return (
    <>
      <FormField
        control={control}
        name="familyCode"
        label={t('code.label')}
        hint={t('code.hint')}
        error={unknownCode ? t('code.unknown') : undefined}
        style={codeStyle}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={join.reset}
        onSubmitEditing={() => void submit()}
      />
      {!unknownCode && <ErrorNotice error={join.error} />}
      <Button label={t('code.submit')} busy={join.isPending} onPress={submit} />
    </>
  );
}
