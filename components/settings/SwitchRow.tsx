import { Switch } from '@/components/forms/Switch';

import { SettingsRow, type RowContent } from './SettingsRow';

type Props = RowContent & { value: boolean; onChange: (value: boolean) => void };

export function SwitchRow({ value, onChange, ...row }: Props) {
  return (
    <SettingsRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<Switch on={value} />}
    />
  );
}
