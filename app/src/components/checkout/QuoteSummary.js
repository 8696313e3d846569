import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/core/useErrorMessage';
import Button from '../controls/Button';
import TitledCard from '../layout/TitledCard';
import BreakdownSkeleton from '../orders/BreakdownSkeleton';
import OrderBreakdown from '../orders/OrderBreakdown';
import Notice from '../ui/Notice';
import Text from '../ui/Text';
import EarningsNotice from './EarningsNotice';

/** The breakdown of `quote` and what it earns. Without a quote it shows the state of `query`. */
export default function QuoteSummary({ title, detail, quote, query }) {
  return (
    <>
      <TitledCard title={title} accessory={<Text color="hint">{detail}</Text>}>
        {quote ? <OrderBreakdown order={quote} /> : <QuotePlaceholder query={query} />}
      </TitledCard>
      {quote && <EarningsNotice quote={quote} />}
    </>
  );
}

function QuotePlaceholder({ query }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (query.isFetching) {
    return <BreakdownSkeleton accessible role="progressbar" aria-label={t('common.loading')} />;
  }
  if (query.error?.isTransient) {
    return (
      <>
        <Notice tone="error" icon="alert-circle" message={getErrorMessage(query.error)} />
        <Button
          compact
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={query.refetch}
        />
      </>
    );
  }
  return <Text color="hint">{t(query.isPaused ? 'checkout.totalOffline' : 'checkout.totalPending')}</Text>;
}
