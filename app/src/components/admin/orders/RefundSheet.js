import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useOrderAction } from '../../../hooks/admin/useAdminOrders';
import { useFormat } from '../../../hooks/core/useFormat';
import { INLINE_ERROR } from '../../../hooks/core/useMutationErrorToast';
import { useApiForm } from '../../../hooks/forms/useApiForm';
import { showToast } from '../../../state/overlayStore';
import { compareAmounts, isZeroAmount } from '../../../utils/money';
import { listActiveLines } from '../../../utils/orders/lines';
import { parseTypedAmount } from '../../../utils/typedNumbers';
import ArtSelector from '../../controls/ArtSelector';
import Chip from '../../controls/Chip';
import SubmitFooter from '../../editors/SubmitFooter';
import FormField from '../../forms/FormField';
import Sheet from '../../overlays/Sheet';
import Notice from '../../ui/Notice';
import Row from '../../ui/Row';
import Text from '../../ui/Text';

const MAX_LINE_SUGGESTION_COUNT = 4;
const ART_BY_BEARER = { platform: 'moneyBag', store: 'store', rider: 'scooter' };

function AmountSuggestions({ order, refundableAmount, value, onChange }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const lines = listActiveLines(order).slice(0, MAX_LINE_SUGGESTION_COUNT);
  const parts = [
    { key: 'deliveryFee', label: t('orders.breakdown.deliveryFee'), amount: order.deliveryFee },
    ...lines.map((line) => ({ key: line.id, label: getTranslation(line), amount: line.lineTotal })),
  ];
  const suggestions = [
    { key: 'everything', label: t('admin.refund.everything'), amount: refundableAmount },
    ...parts.filter(({ amount }) => !isZeroAmount(amount) && compareAmounts(amount, refundableAmount) < 0),
  ];

  return (
    <Row wrap>
      {suggestions.map(({ key, label, amount }) => (
        <Chip key={key} label={label} selected={amount === value} onPress={() => onChange(amount)} />
      ))}
    </Row>
  );
}

export default function RefundSheet({ order, refundableAmount, onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  // One key for the sheet's lifetime, so that a retry after a lost response refunds once.
  const [idempotencyKey] = useState(randomUUID);
  const refundOrder = useOrderAction(order.id, 'refund', INLINE_ERROR);
  const form = useApiForm({
    schemaName: 'RefundInput',
    defaultValues: { amount: '', bearer: 'platform', reason: '' },
    fieldsByErrorCode: { refund_too_large: 'amount' },
  });
  const [amount, bearer] = useWatch({ control: form.control, name: ['amount', 'bearer'] });
  const typedAmount = parseTypedAmount(amount, order.currency);
  const amountText = formatMoney(typedAmount, order.currency);
  const setValue = (name, value) => form.setValue(name, value, { shouldValidate: true });
  const bearerOptions = Object.entries(ART_BY_BEARER)
    .filter(([value]) => value !== 'store' || order.store)
    .map(([value, art]) => ({ value, art, label: t(`admin.parties.${value}`) }));

  async function submitRefund(refund) {
    await refundOrder.mutateAsync({ ...refund, idempotencyKey });
    onClose();
    showToast({ message: t('admin.actions.refund.done', { amount: amountText }) });
  }

  const submitLabel = isZeroAmount(typedAmount)
    ? t('admin.actions.refund.label')
    : t('admin.refund.submit', { amount: amountText });

  return (
    <Sheet
      title={t('admin.refund.title', { number: order.number })}
      hasUnsavedChanges={form.hasUnsavedChanges}
      footer={<SubmitFooter form={form} label={submitLabel} onSubmit={submitRefund} />}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="amount"
        currency={order.currency}
        rule={{ exclusiveMinimum: 0, maximum: Number(refundableAmount) }}
        label={t('admin.refund.amount')}
        hint={t('admin.refund.limit', { amount: formatMoney(refundableAmount, order.currency) })}
      />
      <AmountSuggestions
        order={order}
        refundableAmount={refundableAmount}
        value={typedAmount}
        onChange={(value) => setValue('amount', value)}
      />
      <Text weight="medium" color="secondary">
        {t('admin.refund.bearer')}
      </Text>
      <ArtSelector options={bearerOptions} value={bearer} onChange={(value) => setValue('bearer', value)} />
      <FormField form={form} name="reason" label={t('admin.refund.reason')} />
      <Notice
        tone="info"
        icon="information-circle"
        message={t(`admin.refund.destination.${order.payMethod}`)}
      />
    </Sheet>
  );
}
