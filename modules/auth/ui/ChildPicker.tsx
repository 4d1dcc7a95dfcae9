import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { Button } from '@/components/forms/Button';
import { Avatar } from '@/components/layout/Avatar';
import { rememberFamilyCode } from '@/state/preferences';

import type { RosterChild } from '../data/useRoster';
import { PersonButton } from './PersonButton';

type Props = { roster: UseQueryResult<{ children: RosterChild[] }> };

export function ChildPicker({ roster }: Props) {
  const { t } = useTranslation('auth');
  const refresh = {
    label: t('picker.refresh'),
    busy: roster.isFetching,
    onPress: () => roster.refetch(),
  };

  return (
    <>
      <QueryView
        query={roster}
        isEmpty={({ children }) => children.length === 0}
        empty={
          <EmptyState
            scene="children"
            title={t('picker.emptyTitle')}
            message={t('picker.emptyMessage')}
            action={refresh}
          />
        }
      >
        {({ children }) =>
          children.map(({ id, name }) => (
            <PersonButton
              key={id}
              picture={<Avatar name={name} />}
              label={name}
              onPress={() => router.navigate({ pathname: '/sign-in/pin', params: { childId: id } })}
            />
          ))
        }
      </QueryView>
      <Button
        compact
        variant="plain"
        label={t('picker.otherFamily')}
        onPress={() => rememberFamilyCode(null)}
      />
    </>
  );
}
