import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/core/useErrorMessage';
import EmptyState from './EmptyState';

export default function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      illustration={error.status === null ? 'antenna' : 'warning'}
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
