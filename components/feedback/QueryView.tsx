import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '@/lib/api/errors';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

type Props<Data> = {
  query: { data: Data | undefined; error: unknown; isPaused: boolean; refetch: () => unknown };
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Picks what to show for a query. Saved data outlives a failed refresh, unless it was deleted. */
export function QueryView<Data>({ query, isEmpty, empty, children }: Props<Data>) {
  const { t } = useTranslation();
  const { data, error, isPaused } = query;

  if (data !== undefined && !isApiError(error, 'not_found')) {
    return isEmpty?.(data) ? empty : children(data);
  }
  if (isPaused) {
    return (
      <EmptyState scene="offline" title={t('notSaved.title')} message={t('notSaved.message')} />
    );
  }
  return error ? <ErrorState error={error} onRetry={() => query.refetch()} /> : <LoadingState />;
}
