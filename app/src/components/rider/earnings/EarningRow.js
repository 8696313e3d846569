import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/core/useFormat';
import { useBalanceFormat } from '../../../hooks/settlement/useBalanceFormat';
import { joinDetails } from '../../../utils/text';
import Touchable from '../../controls/Touchable';
import ListRow from '../../data/ListRow';
import Text from '../../ui/Text';

export default function EarningRow({ entry, timeZone, onPress }) {
  const { t } = useTranslation();
  const { formatDistance, formatTime, getTranslation } = useFormat();
  const formatBalance = useBalanceFormat(entry.currency);
  const isParcel = entry.orderKind === 'parcel';
  const isCharge = entry.kind === 'refund_charge';
  const detail =
    entry.kind === 'delivery_pay'
      ? formatDistance(entry.distanceKm)
      : t(`rider.earnings.kinds.${entry.kind}`);

  return (
    <Touchable onPress={onPress}>
      <ListRow
        icon={isParcel ? 'cube' : 'storefront'}
        tone={isCharge ? 'error' : 'primary'}
        title={isParcel ? t('common.parcel') : getTranslation(entry, 'storeName')}
        subtitle={joinDetails(formatTime(entry.createdAt, timeZone), detail)}
      >
        <Text variant="label" color={isCharge ? 'error' : 'success'}>
          {formatBalance(entry.amount)}
        </Text>
      </ListRow>
    </Touchable>
  );
}
