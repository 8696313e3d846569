import { useTranslation } from 'react-i18next';

import { isolateText, joinDetails } from '../../utils/text';
import { useFormat } from '../core/useFormat';

const PRESET_REASONS = {
  declined: ['incomplete_details', 'could_not_verify', 'duplicate_application', 'no_openings'],
  suspended: ['customer_complaints', 'policy_violation', 'unsettled_balance', 'own_request'],
};
const isPresetReason = (reason) => Object.values(PRESET_REASONS).flat().includes(reason);

/** Returns the functions that describe a store or rider, and the reason for its status, in the current language. */
export function usePartnerText() {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const getReasonText = (reason) => (isPresetReason(reason) ? t(`partners.reasons.${reason}`) : reason);

  return {
    getName: (kind, partner) => (kind === 'stores' ? getTranslation(partner) : partner.contact.name),
    getSummary: (kind, partner) =>
      kind === 'stores'
        ? joinDetails(t(`common.storeTypes.${partner.type}`), isolateText(partner.addressLine))
        : joinDetails(
            t(`common.vehicleTypes.${partner.vehicleType}`),
            partner.plateNumber && isolateText(partner.plateNumber),
          ),
    getReasonText,
    listReasonOptions: (status) =>
      PRESET_REASONS[status].map((value) => ({ value, label: getReasonText(value) })),
  };
}
