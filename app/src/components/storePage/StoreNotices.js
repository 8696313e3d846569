import { useTranslation } from 'react-i18next';

import { useStoreLabels } from '../../hooks/browse/useStoreLabels';
import CodeButton from '../deals/CodeButton';
import Notice from '../ui/Notice';
import Row from '../ui/Row';

export const hasStoreNotices = (store) => !store.open || !store.deliversToPoint || store.deals.length > 0;

/** Why the store cannot deliver now, and its deals. */
export default function StoreNotices({ store }) {
  const { t } = useTranslation();
  const { formatDeal, formatOpening } = useStoreLabels();
  const closedMessage = store.opensAt
    ? t('storePage.closedSchedule', { opening: formatOpening(store) })
    : t('storePage.closedIndefinitely');

  return (
    <>
      {!store.deliversToPoint && <Notice icon="location" message={t('storePage.outOfRange')} />}
      {!store.open && <Notice art="alarmClock" message={closedMessage} />}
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
