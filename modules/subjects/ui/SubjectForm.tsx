import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubjectDrawing } from '@/components/art/SubjectDrawing';
import { FormField } from '@/components/forms/FormField';
import { FormScreen } from '@/components/forms/FormScreen';
import { Card } from '@/components/layout/Card';
import { ConfirmRow } from '@/components/settings/ConfirmRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SwitchRow } from '@/components/settings/SwitchRow';
import { isApiError } from '@/lib/api';
import { useErrorMessage } from '@/lib/i18n/useErrorMessage';
import { useAction } from '@/lib/useAction';
import { subjectChangesSchema, type Subject, type SubjectChanges } from '@/schemas/subjects';
import { showToast } from '@/state/toast';

import { addSubject, changeSubject, deleteSubject } from '../data/subject-changes';

type Props = { subject?: Subject };

const resolver = zodResolver(subjectChangesSchema.required());

export function SubjectForm({ subject }: Props) {
  const { t } = useTranslation(['subjects', 'common']);
  const errorMessage = useErrorMessage();
  const { control, formState, handleSubmit } = useForm({
    resolver,
    defaultValues: { name: subject?.name ?? '', hidden: subject?.hidden ?? false },
  });
  const save = useAction({
    mutationFn: (entry: Required<SubjectChanges>) =>
      subject ? changeSubject(subject.id, entry) : addSubject(entry.name),
    onSuccess: () => showToast(t(subject ? 'form.saved' : 'form.added')),
  });
  const remove = useMutation({
    mutationFn: deleteSubject,
    onSuccess: (result) => showToast(t(`remove.${result}`)),
  });

  const submit = handleSubmit((entry) => save.run(entry));
  const nameRefused =
    isApiError(save.error, 'invalid_input') && save.error.details.field === 'name';

  return (
    <FormScreen
      title={t(subject ? 'form.editTitle' : 'form.addTitle')}
      back="/parent/subjects"
      picture={<SubjectDrawing subjectKey={null} size={80} />}
      unsaved={formState.isDirty}
      saving={save.isPending}
      done={save.isSuccess || remove.isSuccess}
      error={!nameRefused && save.error}
      onSave={submit}
    >
      <Card>
        <FormField
          control={control}
          name="name"
          icon="book-open"
          label={t('form.name')}
          hint={t('form.nameHint')}
          error={nameRefused ? errorMessage(save.error) : undefined}
          autoFocus={!subject}
          autoComplete="off"
          enterKeyHint="done"
          onChangeText={nameRefused ? save.reset : undefined}
          onSubmitEditing={() => void submit()}
        />
      </Card>
      {subject && (
        <SettingsGroup>
          <Controller
            control={control}
            name="hidden"
            render={({ field: { value: hidden, onChange } }) => (
              <SwitchRow
                icon={hidden ? 'eye-off' : 'eye'}
                label={t('form.shown')}
                value={!hidden}
                onChange={(shown) => onChange(!shown)}
              />
            )}
          />
          <ConfirmRow
            destructive
            icon="trash-2"
            tone="red"
            label={t('remove.action')}
            question={t('remove.question', { name: subject.name })}
            consequence={t('remove.consequence')}
            confirmLabel={t('common:delete')}
            onConfirm={() => remove.mutateAsync(subject.id)}
          />
        </SettingsGroup>
      )}
    </FormScreen>
  );
}
