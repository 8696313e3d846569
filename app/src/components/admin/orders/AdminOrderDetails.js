import { useTranslation } from 'react-i18next';

import { useFlagText } from '../../../hooks/admin/useFlagText';
import { useOrderText } from '../../../hooks/orders/useOrderText';
import { isAborted } from '../../../utils/orders/stages';
import { joinDetails } from '../../../utils/text';
import RowGroup from '../../data/RowGroup';
import OrderBreakdown from '../../orders/OrderBreakdown';
import OrderLines from '../../orders/OrderLines';
import Card from '../../ui/Card';
import Divider from '../../ui/Divider';
import Notice from '../../ui/Notice';
import SectionTitle from '../../ui/SectionTitle';
import Tag from '../../ui/Tag';
import ContactRow from '../ContactRow';
import CancellationPayRow from './CancellationPayRow';
import OrderHistory from './OrderHistory';
import OrderRouteCard from './OrderRouteCard';
import OrderSummaryCard from './OrderSummaryCard';
import ReportedProblem from './ReportedProblem';

function FlagNotices({ order, flags }) {
  const getFlagText = useFlagText(order.timeZone);
  // A reported problem has its own card.
  return flags
    .filter((flag) => flag.kind !== 'problem_reported')
    .map(getFlagText)
    .map(({ tone, label, detail }) => (
      <Notice key={label} tone={tone} icon="alert-circle" message={joinDetails(label, detail)} />
    ));
}

function OrderContacts({ details: { order, customer, storePhone, rider } }) {
  const { t } = useTranslation();
  const { getTitle } = useOrderText();
  return (
    <RowGroup>
      <ContactRow icon="person" tone="info" label={t('common.roles.customer')} {...customer} />
      {order.parcel ? (
        <ContactRow
          icon="cube"
          tone="warning"
          label={t('admin.order.recipient')}
          name={order.parcel.recipientName}
          phone={order.dropoff.phone}
        />
      ) : (
        <ContactRow
          icon="storefront"
          tone="warning"
          label={t('common.roles.store_operator')}
          name={getTitle(order)}
          phone={storePhone}
        />
      )}
      {rider && <ContactRow icon="bicycle" tone="success" label={t('common.roles.rider')} {...rider} />}
    </RowGroup>
  );
}

export default function AdminOrderDetails({ details }) {
  const { t } = useTranslation();
  const { order, problems, cancellationPays } = details;
  const isPinLocked = details.allowedActions.includes('waive_pin') && order.remainingPinAttempts === 0;
  const paymentState =
    isAborted(order) && order.paymentStatus === 'refunded' ? 'released' : order.paymentStatus;

  return (
    <>
      <OrderSummaryCard order={order} />
      <FlagNotices order={order} flags={details.flags} />
      {isPinLocked && <Notice tone="error" icon="keypad" message={t('admin.order.pinLocked')} />}
      {problems.map((problem) => (
        <ReportedProblem key={problem.id} problem={problem} timeZone={order.timeZone} />
      ))}
      {cancellationPays.length > 0 && (
        <RowGroup>
          {cancellationPays.map((pay) => (
            <CancellationPayRow key={pay.party} order={order} pay={pay} />
          ))}
        </RowGroup>
      )}
      <OrderContacts details={details} />
      <OrderRouteCard order={order} />
      <SectionTitle title={t('admin.order.history')} />
      <Card>
        <OrderHistory details={details} />
      </Card>
      <SectionTitle title={t('admin.order.receipt')}>
        <Tag
          label={joinDetails(
            t(`common.payMethods.${order.payMethod}`),
            t(`admin.order.paymentStates.${paymentState}`),
          )}
        />
      </SectionTitle>
      <Card>
        <OrderLines order={order} />
        <Divider />
        <OrderBreakdown order={order} />
      </Card>
    </>
  );
}
