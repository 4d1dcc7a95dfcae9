import { useState } from 'react';

import { ChoiceSheet, type Choices } from '@/components/feedback/ChoiceSheet';

import { LinkRow } from './LinkRow';
import type { RowContent } from './SettingsRow';

type Props<Value> = RowContent & Choices<Value>;

export function ChoiceRow<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...row
}: Props<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <LinkRow {...row} value={chosen?.label} onPress={() => setOpen(true)} />
      <ChoiceSheet
        visible={open}
        title={row.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
