import { useTranslation } from 'react-i18next';

import { useStoreLabels } from '../../hooks/browse/useStoreLabels';
import { useScheduledTime } from '../../state/cartStore';
import CodeButton from '../deals/CodeButton';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import ScheduleNotice from './ScheduleNotice';

export function useHasStoreNotices(store) {
  const isScheduled = useScheduledTime(store.id) !== null;
  return isScheduled || !store.open || !store.deliversToPoint || store.deals.length > 0;
}

/** Why the store cannot deliver now, the chosen delivery slot, and its deals. */
export default function StoreNotices({ store }) {
  const { t } = useTranslation();
  const { formatDeal } = useStoreLabels();

  return (
    <>
      {!store.deliversToPoint && <Notice icon="location" message={t('storePage.outOfRange')} />}
      <ScheduleNotice store={store} />
      {store.deals.map((deal) => (
        <Notice key={deal.id} tone="primary" art="ticket" message={formatDeal(deal, store.currency)}>
          {deal.code !== null && (
            <Row>
              <CodeButton code={deal.code} copiedMessage={t('storePage.codeCopied')} />
            </Row>
          )}
        </Notice>
      ))}
    </>
  );
}
