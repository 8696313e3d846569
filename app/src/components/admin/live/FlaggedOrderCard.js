import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFlagText } from '../../../hooks/admin/useFlagText';
import { usePhoneCall } from '../../../hooks/core/usePhoneCall';
import { useOrderText } from '../../../hooks/orders/useOrderText';
import { formatOrderNumber } from '../../../utils/format';
import { joinDetails } from '../../../utils/text';
import Button from '../../controls/Button';
import Touchable from '../../controls/Touchable';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import Tag from '../../ui/Tag';
import Text from '../../ui/Text';

/** An order that needs attention, with the one action that its most urgent flag calls for. */
export default function FlaggedOrderCard({ order, timeZone, onAssign }) {
  const { flags, declinedOfferCount, storePhone, riderPhone } = order;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callPhone = usePhoneCall();
  const { getTitle } = useOrderText();
  const getFlagText = useFlagText(timeZone);
  const [mainFlag, ...otherFlags] = flags.map(getFlagText);
  const { kind } = flags[0];
  const title = joinDetails(formatOrderNumber(order.number), getTitle(order));
  const hasDeclinedOffers = kind === 'no_rider' && declinedOfferCount > 0;
  const detail = joinDetails(
    mainFlag.detail,
    hasDeclinedOffers && t('admin.live.declinedOffers', { count: declinedOfferCount }),
    ...otherFlags.map((flag) => flag.label),
  );
  const openOrder = () => navigation.navigate('AdminOrder', { orderId: order.id });

  function getAction() {
    const buildCall = (label, phone) => ({ label, icon: 'call-outline', onPress: () => callPhone(phone) });
    if (kind === 'no_rider')
      return { variant: 'primary', label: t('admin.actions.assign_rider.label'), onPress: onAssign };
    if (kind === 'unanswered' && storePhone) return buildCall(t('admin.live.callStore'), storePhone);
    if (kind === 'rider_silent' && riderPhone) return buildCall(t('admin.live.callRider'), riderPhone);
    return {
      label: t(kind === 'problem_reported' ? 'admin.live.readReport' : 'admin.openOrder'),
      onPress: openOrder,
    };
  }

  return (
    <Card>
      <Touchable aria-label={joinDetails(title, mainFlag.label, detail)} onPress={openOrder}>
        <Column gap="xs">
          <Row gap="xs" justify="space-between" wrap>
            <Text variant="subtitle">{title}</Text>
            <Tag tone={mainFlag.tone} label={mainFlag.label} />
          </Row>
          <Text color="hint">{detail}</Text>
        </Column>
      </Touchable>
      <Button variant="secondary" {...getAction()} />
    </Card>
  );
}
