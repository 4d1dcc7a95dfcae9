import { useState } from 'react';
import { View } from 'react-native';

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

const ALL = 'all';

export function FilterChips({ label, allLabel, options, value, onChange }: Props) {
  const [starts, setStarts] = useState<Record<string, number>>({});
  const chosen = value ?? ALL;
  if (options && options.length < 2) return null;
  return (
    <ChipRow role="radiogroup" label={label} chosenAt={starts[chosen]}>
      {[{ id: ALL, name: allLabel }, ...(options ?? [])].map(({ id, name }) => (
        <View
          key={id}
          onLayout={({ nativeEvent: { layout } }) =>
            setStarts((known) => ({ ...known, [id]: layout.x }))
          }
        >
          <Chip
            label={name}
            selected={id === chosen}
            onPress={() => onChange(id === ALL ? undefined : id)}
          />
        </View>
      ))}
    </ChipRow>
  );
}
