import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TutorFace } from '@/components/art/TutorFace';
import { FormField } from '@/components/forms/FormField';
import { FormScreen } from '@/components/forms/FormScreen';
import { Card } from '@/components/layout/Card';
import { useAction } from '@/lib/useAction';
import { useFamily } from '@/modules/auth/data/useFamily';
import { familySchema } from '@/schemas/family';
import { showToast } from '@/state/toast';

import { changeFamily } from '../data/family-changes';

const resolver = zodResolver(familySchema.pick({ displayName: true }));

export function NameScreen() {
  const { t } = useTranslation('settings');
  const displayName = useFamily().data?.displayName ?? '';
  const { control, formState, handleSubmit } = useForm({
    resolver,
    defaultValues: { displayName },
  });
  const save = useAction({
    mutationFn: changeFamily,
    onSuccess: () => showToast(t('name.saved')),
  });
  const submit = handleSubmit((entry) => save.run(entry));

  return (
    <FormScreen
      title={t('name.label')}
      back="/parent/settings"
      picture={<TutorFace size={80} mood="happy" />}
      unsaved={formState.isDirty}
      saving={save.isPending}
      done={save.isSuccess}
      error={save.error}
      onSave={submit}
    >
      <Card>
        <FormField
          control={control}
          name="displayName"
          icon="user"
          label={t('name.field')}
          hint={t('name.hint')}
          autoFocus
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="done"
          onSubmitEditing={() => void submit()}
        />
      </Card>
    </FormScreen>
  );
}
