import { Icon } from '@/components/Icon';

import { SettingsRow, type RowContent } from './SettingsRow';

type Props = RowContent & { value?: string; onPress: () => unknown; external?: boolean };

export function LinkRow({ external, ...row }: Props) {
  return (
    <SettingsRow
      {...row}
      trailing={<Icon name={external ? 'external-link' : 'chevron-right'} color="muted" />}
    />
  );
}
