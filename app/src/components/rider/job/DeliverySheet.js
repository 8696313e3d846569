import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { radius, spacing } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import { useErrorMessage } from '../../../hooks/core/useErrorMessage';
import { useFormat } from '../../../hooks/core/useFormat';
import { INLINE_ERROR } from '../../../hooks/core/useMutationErrorToast';
import { useTransitionOrder } from '../../../hooks/orders/useOrders';
import { normalizeDigits } from '../../../utils/text';
import Button from '../../controls/Button';
import TextField from '../../forms/TextField';
import Sheet from '../../overlays/Sheet';
import Art from '../../ui/Art';
import Column from '../../ui/Column';
import Notice from '../../ui/Notice';
import Row from '../../ui/Row';
import Text from '../../ui/Text';

const PIN_LENGTH = 4;

/** Confirms the handover, with the cash and the PIN if the job has them. The request is safe to repeat. */
export default function DeliverySheet({ job, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormat();
  const getErrorMessage = useErrorMessage();
  const { mutate: transitionOrder, isPending, error } = useTransitionOrder(INLINE_ERROR);
  const [pin, setPin] = useState('');
  const isCashDue = job.paymentStatus === 'cash_due';
  const isPinLocked = job.isPinRequired && job.remainingPinAttempts === 0;
  const isPinError = ['pin_incorrect', 'pin_locked'].includes(error?.code);
  const paymentTone = isCashDue ? 'warning' : 'success';

  function confirmDelivery() {
    transitionOrder({
      orderId: job.id,
      status: 'delivered',
      cashCollected: isCashDue,
      pin: job.isPinRequired ? pin : undefined,
    });
  }

  return (
    <Sheet
      title={t('rider.delivery.title')}
      footer={
        <Button
          icon="checkmark-circle"
          label={t(isCashDue ? 'rider.delivery.cashCollected' : 'rider.delivery.confirm')}
          loading={isPending}
          disabled={isPinLocked || (job.isPinRequired && pin.length < PIN_LENGTH)}
          onPress={confirmDelivery}
        />
      }
      onClose={onClose}
    >
      <Row gap="lg" style={[styles.payment, isCashDue && styles.cashPayment]}>
        <Art name={isCashDue ? 'banknote' : 'card'} size={56} />
        <Column grow>
          <Text color={paymentTone}>
            {t(isCashDue ? 'rider.job.cashToCollect' : 'rider.delivery.nothingToCollect')}
          </Text>
          <Text variant="headline" color={paymentTone}>
            {isCashDue ? formatMoney(job.total, job.currency) : t('rider.delivery.paid')}
          </Text>
        </Column>
      </Row>
      {isPinLocked && <Notice tone="error" icon="lock-closed" message={t('errors.pin_locked')} />}
      {job.isPinRequired && !isPinLocked && (
        <TextField
          label={t('rider.delivery.pin')}
          hint={t('rider.delivery.pinHint')}
          error={
            isPinError
              ? t('rider.delivery.pinIncorrect', { count: error.details.remainingAttempts })
              : undefined
          }
          icon="keypad-outline"
          direction="ltr"
          inputMode="numeric"
          maxLength={PIN_LENGTH}
          value={pin}
          onChangeText={(text) => setPin(normalizeDigits(text).replace(/\D/g, ''))}
        />
      )}
      {error && !isPinError && (
        <Notice
          tone="error"
          icon="alert-circle"
          message={error.isTransient ? t('rider.delivery.retry') : getErrorMessage(error)}
        />
      )}
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  payment: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.successTint },
  cashPayment: { backgroundColor: colors.warningTint },
}));
