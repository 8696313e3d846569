import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApiForm } from '../../hooks/forms/useApiForm';
import { useAccountName } from '../../hooks/settlement/useAccountName';
import { useBalanceFormat } from '../../hooks/settlement/useBalanceFormat';
import { useRecordTransfer } from '../../hooks/settlement/useSettlement';
import { showToast } from '../../state/overlayStore';
import { subtractAmounts } from '../../utils/money';
import { parseTypedAmount } from '../../utils/typedNumbers';
import AmountRow from '../data/AmountRow';
import SubmitFooter from '../editors/SubmitFooter';
import FormField from '../forms/FormField';
import Sheet from '../overlays/Sheet';
import Art from '../ui/Art';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** Records a 'payout' or a 'cash_deposit', by default of the whole balance. */
export default function TransferSheet({ account, kind, onClose }) {
  const { t } = useTranslation();
  const formatBalance = useBalanceFormat(account.currency);
  const getAccountName = useAccountName();
  const recordTransfer = useRecordTransfer(account.id);
  // Every attempt from this sheet has the same key, so a retry after a lost response records nothing twice.
  const [idempotencyKey] = useState(randomUUID);
  const balance = kind === 'payout' ? account.payable : account.cash;
  const form = useApiForm({
    schemaName: 'TransferInput',
    defaultValues: { amount: balance },
    fieldsByErrorCode: { amount_exceeds_balance: 'amount' },
  });
  const typedAmount = parseTypedAmount(useWatch({ control: form.control, name: 'amount' }), account.currency);

  async function submitTransfer({ amount }) {
    await recordTransfer.mutateAsync({ idempotencyKey, kind, amount });
    onClose();
    showToast({ message: t(`settlement.transfers.${kind}.done`) });
  }

  return (
    <Sheet
      title={t(`settlement.transfers.${kind}.action`)}
      hasUnsavedChanges={form.hasUnsavedChanges}
      footer={
        <SubmitFooter
          form={form}
          label={t(`settlement.transfers.${kind}.confirm`)}
          onSubmit={submitTransfer}
        />
      }
      onClose={onClose}
    >
      <Row gap="md">
        <Art name={kind === 'payout' ? 'moneyBag' : 'banknote'} />
        <Text color="secondary" grow>
          {t(`settlement.transfers.${kind}.message`, { name: getAccountName(account) })}
        </Text>
      </Row>
      <FormField
        selectTextOnFocus
        form={form}
        name="amount"
        rule={{ exclusiveMinimum: 0 }}
        currency={account.currency}
        label={t('settlement.amount')}
      />
      <Card gap="sm">
        <AmountRow label={t('settlement.balanceNow')} value={formatBalance(balance)} />
        <AmountRow
          label={t('settlement.balanceAfter')}
          value={formatBalance(subtractAmounts(balance, typedAmount))}
          color="text"
        />
      </Card>
    </Sheet>
  );
}
