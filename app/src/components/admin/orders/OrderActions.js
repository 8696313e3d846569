import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useConfirmedOrderAction } from '../../../hooks/admin/useConfirmedOrderAction';
import Button from '../../controls/Button';
import Row from '../../ui/Row';
import AssignRiderSheet from './AssignRiderSheet';
import CancelOrderSheet from './CancelOrderSheet';
import RefundSheet from './RefundSheet';

const PRIMARY_ACTIONS = ['assign_rider', 'retry_payment', 'refund'];
const SHEETS_BY_ACTION = { assign_rider: AssignRiderSheet, refund: RefundSheet, cancel: CancelOrderSheet };

function ConfirmedActionButton({ orderId, action, ...buttonProps }) {
  const { runAction, isPending } = useConfirmedOrderAction(orderId, action);
  return <Button loading={isPending} onPress={() => runAction()} {...buttonProps} />;
}

/** A button for each action that the server allows on the order. */
export default function OrderActions({ details: { order, allowedActions, refundableAmount } }) {
  const { t } = useTranslation();
  const [openAction, setOpenAction] = useState(null);
  const OpenSheet = SHEETS_BY_ACTION[openAction];
  const primaryAction = allowedActions.find((action) => PRIMARY_ACTIONS.includes(action));
  const otherActions = allowedActions.filter((action) => action !== primaryAction);

  function renderButton(action, buttonProps) {
    const label = t(`admin.actions.${action}.label`);
    return action in SHEETS_BY_ACTION ? (
      <Button key={action} label={label} onPress={() => setOpenAction(action)} {...buttonProps} />
    ) : (
      <ConfirmedActionButton key={action} orderId={order.id} action={action} label={label} {...buttonProps} />
    );
  }

  return (
    <>
      {primaryAction && renderButton(primaryAction)}
      {otherActions.length > 0 && (
        <Row wrap>
          {otherActions.map((action) =>
            renderButton(action, {
              variant: action === 'cancel' ? 'destructiveTinted' : 'secondary',
              compact: true,
              style: styles.secondaryButton,
            }),
          )}
        </Row>
      )}
      {OpenSheet && (
        <OpenSheet order={order} refundableAmount={refundableAmount} onClose={() => setOpenAction(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ secondaryButton: { flexGrow: 1 } });
