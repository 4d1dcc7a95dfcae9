import { Chip } from '@/components/forms/Chip';
import { ChipRow } from '@/components/forms/ChipRow';

import type { FilterOption } from './useSessionFilter';

type Props = {
  label: string;
  allLabel: string;
  options: FilterOption[] | undefined;
  value: string | undefined;
  onChange: (id: string | undefined) => void;
};

export function FilterChips({ label, allLabel, options, value, onChange }: Props) {
  return (
    <ChipRow role="radiogroup" label={label}>
      <Chip label={allLabel} selected={!value} onPress={() => onChange(undefined)} />
      {options?.map(({ id, name }) => (
        <Chip key={id} label={name} selected={id === value} onPress={() => onChange(id)} />
      ))}
    </ChipRow>
  );
}
