import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import RowsSkeleton from './RowsSkeleton';

/** Renders `children(query.data)`, or the loading, offline or error state of a query that has no data. */
export default function QueryView({ query, skeleton = <RowsSkeleton />, children }) {
  const { t } = useTranslation();

  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <EmptyState
        illustration="antenna"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {skeleton}
    </View>
  );
}
