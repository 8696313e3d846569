import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../utils/text';
import { useFormat } from '../core/useFormat';
import { useOrderText } from '../orders/useOrderText';
import { usePartnerText } from './usePartnerText';

/** Returns the functions that describe an audit entry in the current language. */
export function useAuditText() {
  const { t } = useTranslation();
  const { formatMoney, getTranslation } = useFormat();
  const orderText = useOrderText();
  const partnerText = usePartnerText();

  return {
    getTitle: (entry) => t(`admin.audit.actions.${entry.action}`),
    getSubject: (entry) =>
      entry.orderId
        ? t('common.orderNumber', { number: entry.subjectEn })
        : getTranslation(entry, 'subject') || entry.subjectUserName || t('admin.deletedUser'),
    getDetails: ({ orderId, subjectUserName, amount, currency, reason }) =>
      joinDetails(
        amount && formatMoney(amount, currency),
        orderId && subjectUserName,
        reason && (orderId ? orderText : partnerText).getReasonText(reason),
      ),
  };
}
