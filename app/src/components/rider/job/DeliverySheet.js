import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { radius, spacing } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import { useErrorMessage } from '../../../hooks/core/useErrorMessage';
import { useFormat } from '../../../hooks/core/useFormat';
import { INLINE_ERROR } from '../../../hooks/core/useMutationErrorToast';
import { useTransitionOrder } from '../../../hooks/orders/useOrders';
import inputRules from '../../../services/generated/inputRules.json';
import { hasCashToCollect } from '../../../utils/rider/job';
import SupportContacts from '../../account/SupportContacts';
import Button from '../../controls/Button';
import CodeInput from '../../forms/CodeInput';
import FieldError from '../../forms/FieldError';
import Sheet from '../../overlays/Sheet';
import ReportProblemSheet from '../../problems/ReportProblemSheet';
import Art from '../../ui/Art';
import Column from '../../ui/Column';
import Notice from '../../ui/Notice';
import Row from '../../ui/Row';
import Text from '../../ui/Text';

const PIN_LENGTH = inputRules.OrderStatusUpdate.pin.maxLength;

/** Confirms the handover, with the cash and the PIN if the job has them. The request is safe to repeat. */
export default function DeliverySheet({ job, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormat();
  const getErrorMessage = useErrorMessage();
  const { mutate: transitionOrder, isPending, error } = useTransitionOrder(INLINE_ERROR);
  const [pin, setPin] = useState('');
  const [isReporting, setIsReporting] = useState(false);
  const isCashDue = hasCashToCollect(job);
  const isPinLocked = job.isPinRequired && job.remainingPinAttempts === 0;
  const isPinError = ['pin_incorrect', 'pin_locked'].includes(error?.code);
  const paymentTone = isCashDue ? 'warning' : 'success';

  function clearIncorrectPin({ code }) {
    if (code === 'pin_incorrect') setPin('');
  }

  function confirmDelivery() {
    const delivery = {
      orderId: job.id,
      status: 'delivered',
      cashCollected: job.paymentStatus === 'cash_due',
      pin: job.isPinRequired ? pin : undefined,
    };
    transitionOrder(delivery, { onError: clearIncorrectPin });
  }

  return (
    <Sheet
      title={t('rider.delivery.title')}
      footer={
        isPinLocked ? (
          <Button icon="flag" label={t('problems.title')} onPress={() => setIsReporting(true)} />
        ) : (
          <Button
            icon="checkmark-circle"
            label={t(isCashDue ? 'rider.delivery.cashCollected' : 'rider.delivery.confirm')}
            loading={isPending}
            disabled={job.isPinRequired && pin.length < PIN_LENGTH}
            onPress={confirmDelivery}
          />
        )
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
      {isPinLocked && (
        <>
          <Notice tone="error" icon="lock-closed" message={t('errors.pin_locked')} />
          <SupportContacts />
        </>
      )}
      {job.isPinRequired && !isPinLocked && (
        <Column gap="sm">
          <Text color="secondary">{t('rider.delivery.pinHint')}</Text>
          <CodeInput
            label={t('rider.delivery.pin')}
            length={PIN_LENGTH}
            value={pin}
            isInvalid={isPinError && pin === ''}
            autoComplete="off"
            onChange={setPin}
          />
          {isPinError && (
            <FieldError
              message={t('rider.delivery.pinIncorrect', { count: error.details.remainingAttempts })}
            />
          )}
        </Column>
      )}
      {error && !isPinError && (
        <Notice
          tone="error"
          icon="alert-circle"
          message={error.isTransient ? t('rider.delivery.retry') : getErrorMessage(error)}
        />
      )}
      {isReporting && <ReportProblemSheet order={job} onClose={onClose} />}
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  payment: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.successTint },
  cashPayment: { backgroundColor: colors.warningTint },
}));
