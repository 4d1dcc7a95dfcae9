import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/forms/FormField';
import { Card } from '@/components/layout/Card';

import type { ChildEntry, ChildFormValues } from '../logic/child-form';

type Props = {
  control: Control<ChildFormValues, unknown, ChildEntry>;
  hasPin: boolean;
  pinError?: string;
  onPinChange?: () => void;
};

const PIN_INPUT = {
  icon: 'lock',
  inputMode: 'numeric',
  secureTextEntry: true,
  autoComplete: 'off',
} as const;

export function ProfileFields({ control, hasPin, pinError, onPinChange }: Props) {
  const { t } = useTranslation('children');
  const pin = hasPin ? 'newPin' : 'pin';
  return (
    <Card title={t('form.profile')}>
      <FormField
        control={control}
        name="name"
        icon="user"
        label={t('form.name')}
        hint={t('form.nameHint')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormField
        {...PIN_INPUT}
        control={control}
        name="pin"
        deps="pinAgain"
        label={t(`form.${pin}.label`)}
        hint={t(`form.${pin}.hint`)}
        error={pinError}
        onChangeText={onPinChange}
      />
      <FormField {...PIN_INPUT} control={control} name="pinAgain" label={t(`form.${pin}.again`)} />
    </Card>
  );
}
