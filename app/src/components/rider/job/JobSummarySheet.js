import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/core/useFormat';
import { hasCashToCollect } from '../../../utils/rider/job';
import StatTiles from '../../data/StatTiles';
import OrderLines from '../../orders/OrderLines';
import OrderStopRows from '../../orders/OrderStopRows';
import Sheet from '../../overlays/Sheet';
import Card from '../../ui/Card';

/** The whole job: its pay, both stops and what the rider carries. */
export default function JobSummarySheet({ job, onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const pay = { label: t('rider.jobDetails.pay'), value: formatMoney(job.riderPay, job.currency) };
  const cash = { label: t('rider.job.cashToCollect'), value: formatMoney(job.total, job.currency) };

  return (
    <Sheet title={t('common.orderNumber', { number: job.number })} onClose={onClose}>
      <Card>
        <OrderLines order={job} showPrices={false} />
      </Card>
      <Card padded={false}>
        <OrderStopRows order={job} />
      </Card>
      <StatTiles stats={hasCashToCollect(job) ? [pay, cash] : [pay]} />
    </Sheet>
  );
}
