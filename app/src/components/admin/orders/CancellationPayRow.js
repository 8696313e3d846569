import { useTranslation } from 'react-i18next';

import { useConfirmedOrderAction } from '../../../hooks/admin/useConfirmedOrderAction';
import { useFormat } from '../../../hooks/core/useFormat';
import { joinDetails } from '../../../utils/text';
import Button from '../../controls/Button';
import ListRow from '../../data/ListRow';
import Tag from '../../ui/Tag';

const ICONS_BY_PARTY = { store: 'storefront', rider: 'bicycle' };

/** What a store or rider can be paid for the cancelled `order`, and the button that approves it. */
export default function CancellationPayRow({ order, pay: { party, amount, isApproved } }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const title = t(`admin.order.cancellationPay.${party}`);
  const amountText = formatMoney(amount, order.currency);
  const { runAction, isPending } = useConfirmedOrderAction(order.id, 'approve_pay', { amount: amountText });
  const label = t('admin.actions.approve_pay.label');

  return (
    <ListRow icon={ICONS_BY_PARTY[party]} tone="success" title={title} subtitle={amountText}>
      {isApproved ? (
        <Tag tone="success" icon="checkmark" label={t('admin.order.cancellationPay.approved')} />
      ) : (
        <Button
          compact
          variant="tinted"
          label={label}
          aria-label={joinDetails(label, title)}
          loading={isPending}
          onPress={() => runAction({ party })}
        />
      )}
    </ListRow>
  );
}
