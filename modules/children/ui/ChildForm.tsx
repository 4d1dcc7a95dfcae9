import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/FormScreen';
import { ConfirmRow } from '@/components/settings/ConfirmRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { isApiError } from '@/lib/api';
import { useErrorMessage } from '@/lib/i18n/useErrorMessage';
import type { Child } from '@/schemas/children';
import { showToast } from '@/state/toast';

import { useDeleteChild } from '../data/useDeleteChild';
import { useSaveChild } from '../data/useSaveChild';
import { childFormSchema, initialValues } from '../logic/child-form';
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
    <FormScreen
      title={t(child ? 'form.editTitle' : 'form.addTitle')}
      back="/parent"
      unsaved={formState.isDirty}
      saving={formState.isSubmitting}
      done={save.isSuccess || remove.isSuccess}
      error={pinError ? null : save.error}
      onSave={submit}
    >
      <ProfileFields
        control={control}
        hasPin={child !== undefined}
        pinError={pinError}
        onPinChange={pinError ? save.reset : undefined}
      />
      <TutoringFields control={control} />
      {child && (
        <SettingsGroup>
          <ConfirmRow
            destructive
            icon="trash-2"
            tone="red"
            label={t('remove.action')}
            question={t('remove.title', { name: child.name })}
            consequence={t('remove.message')}
            confirmLabel={t('common:delete')}
            onConfirm={async () => {
              await remove.mutateAsync(child.id);
              showToast(t('remove.done'));
            }}
          />
        </SettingsGroup>
      )}
    </FormScreen>
  );
}
