import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../hooks/account/useAccount';
import { useCheckoutText } from '../../hooks/checkout/useCheckoutText';
import { usePaymentChoice } from '../../hooks/checkout/usePaymentMethods';
import { usePlaceOrder } from '../../hooks/checkout/usePlaceOrder';
import { useFormat } from '../../hooks/core/useFormat';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useCheckoutStore } from '../../state/checkoutStore';
import Button from '../controls/Button';
import Toggle from '../controls/Toggle';
import ListRow from '../data/ListRow';
import RowGroup from '../data/RowGroup';
import Screen from '../layout/Screen';
import PaymentSelector from '../payments/PaymentSelector';
import Notice from '../ui/Notice';
import QuoteSummary from './QuoteSummary';

/**
 * The checkout of either `kind`: `children`, then payment, the quote's `summary`, and `optionRows` below the PIN.
 * `requiredAction` holds the props of a Button that replaces "Place order" until the customer has done it.
 */
export default function CheckoutForm({
  kind,
  input,
  currency,
  quoteResult,
  summary,
  optionRows,
  requiredAction,
  children,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { getRefusalMessage } = useCheckoutText();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isDeletionPending = useUser()?.isDeletionPending;
  const { requirePin, setChoices } = useCheckoutStore();
  const paymentChoice = usePaymentChoice();
  const { selectedMethod } = paymentChoice;
  const payment = { payMethod: selectedMethod?.type ?? 'cash', paymentMethodId: selectedMethod?.id };
  const { placeOrder, isPending, retryTotal, error } = usePlaceOrder(
    kind,
    { ...input, ...payment, requirePin },
    openTracking,
  );
  const { data: quote, refusal, query } = quoteResult;

  function openTracking(order) {
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [tabsRoute, { name: 'Tracking', params: { orderId: order.id } }] });
  }

  function renderNotice() {
    if (!isOnline) return <Notice icon="cloud-offline-outline" message={t('checkout.offline')} />;
    if (retryTotal) return <Notice icon="help-circle" message={t('checkout.unconfirmed')} />;
    if (isDeletionPending) return <Notice icon="time-outline" message={t('checkout.deletionPending')} />;
    if (refusal || error)
      return <Notice tone="error" icon="alert-circle" message={getRefusalMessage(refusal ?? error)} />;
    return null;
  }

  function renderButton() {
    if (isDeletionPending && !retryTotal)
      return (
        <Button label={t('checkout.reviewDeletion')} onPress={() => navigation.navigate('DataDeletion')} />
      );
    if (requiredAction && !retryTotal && !isPending) return <Button {...requiredAction} />;
    const total = retryTotal ?? quote?.total;
    return (
      <Button
        label={t(retryTotal ? 'common.retry' : 'checkout.place')}
        value={total && formatMoney(total, currency)}
        loading={isPending}
        disabled={!isOnline || !total || query.isPlaceholderData || paymentChoice.isLoading}
        onPress={() => placeOrder(total)}
      />
    );
  }

  return (
    <Screen
      title={t('checkout.title')}
      scroll
      footer={
        <>
          {renderNotice()}
          {renderButton()}
        </>
      }
    >
      {children}
      <PaymentSelector kind={kind} {...paymentChoice} />
      <QuoteSummary {...summary} quote={quote} query={query} />
      <RowGroup>
        <ListRow icon="keypad" title={t('checkout.pin.title')} subtitle={t(`checkout.pin.${kind}`)}>
          <Toggle
            label={t('checkout.pin.title')}
            value={requirePin}
            onChange={(value) => setChoices({ requirePin: value })}
          />
        </ListRow>
        {optionRows}
      </RowGroup>
    </Screen>
  );
}
