import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { Button } from '@/components/forms/Button';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { isApiError } from '@/lib/api';
import { useErrorMessage } from '@/lib/i18n/useErrorMessage';
import { goBack } from '@/lib/navigation';
import type { Child } from '@/schemas/children';
import { showToast } from '@/state/toast';

import { useDeleteChild } from '../data/useDeleteChild';
import { useSaveChild } from '../data/useSaveChild';
import { childFormSchema, initialValues } from '../logic/child-form';
import { DeleteChildButton } from './DeleteChildButton';
import { ProfileFields } from './ProfileFields';
import { TutoringFields } from './TutoringFields';

type Props = { child?: Child };

export function ChildForm({ child }: Props) {
  const { t } = useTranslation(['children', 'common']);
  const errorMessage = useErrorMessage();
  const save = useSaveChild(child);
  const remove = useDeleteChild();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(childFormSchema(child)),
    defaultValues: initialValues(child),
  });

  // Leaves from an effect, so that the guard below has already let go.
  const done = save.isSuccess || remove.isSuccess;
  useEffect(() => {
    if (done) goBack('/parent');
  }, [done]);

  const submit = handleSubmit(async (entry) => {
    try {
      await save.mutateAsync(entry);
      showToast(t(child ? 'form.saved' : 'form.added'));
    } catch (error) {
      if (isApiError(error, 'pin_taken')) setFocus('pin');
    }
  });
  const pinError = isApiError(save.error, 'pin_taken') ? errorMessage(save.error) : undefined;

  return (
    <Screen
      header={<Header title={t(child ? 'form.editTitle' : 'form.addTitle')} back="/parent" />}
      footer={
        <>
          {!pinError && <ErrorNotice error={save.error} />}
          <Button label={t('common:save')} busy={formState.isSubmitting || done} onPress={submit} />
        </>
      }
    >
      <ProfileFields
        control={control}
        hasPin={child !== undefined}
        pinError={pinError}
        onPinChange={pinError ? save.reset : undefined}
      />
      <TutoringFields control={control} />
      {child && <DeleteChildButton child={child} remove={remove} />}
      <DiscardGuard unsaved={formState.isDirty && !done} />
    </Screen>
  );
}
