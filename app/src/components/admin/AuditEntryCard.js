import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../context/ThemeContext';
import { useAuditText } from '../../hooks/admin/useAuditText';
import { useFormat } from '../../hooks/core/useFormat';
import { isolateText, joinDetails } from '../../utils/text';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Text from '../ui/Text';

// An action is named SUBJECT_..._VERB, as in flash_sale_created.
const ICONS_BY_SUBJECT = {
  city: 'business',
  store: 'storefront',
  rider: 'bicycle',
  review: 'star',
  order: 'receipt',
  pin: 'keypad',
  payment: 'card',
  problem: 'flag',
  coupon: 'pricetag',
  flash: 'flash',
  reward: 'gift',
  deposit: 'cash',
  payout: 'cash',
};
const TONES_BY_VERB = {
  activated: 'success',
  approved: 'success',
  restored: 'success',
  resolved: 'success',
  refunded: 'warning',
  deactivated: 'error',
  declined: 'error',
  suspended: 'error',
  hidden: 'error',
  cancelled: 'error',
};

export default function AuditEntryCard({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormat();
  const { getTitle, getSubject, getDetails } = useAuditText();
  const { isRtl } = useTheme();
  // In Arabic, an amount would otherwise join the direction of a Latin name before it.
  const subject = isRtl ? isolateText(getSubject(entry)) : getSubject(entry);
  const actionWords = entry.action.split('_');
  const openOrder = entry.orderId
    ? () => navigation.navigate('AdminOrder', { orderId: entry.orderId })
    : undefined;

  return (
    <Card accessible onPress={openOrder}>
      <Row gap="md">
        <IconTile
          name={ICONS_BY_SUBJECT[actionWords[0]]}
          tone={TONES_BY_VERB[actionWords.at(-1)] ?? 'info'}
        />
        <Column grow>
          <Text variant="label">{getTitle(entry)}</Text>
          <Text color="secondary">{joinDetails(subject, getDetails(entry))}</Text>
          <Text variant="caption" color="hint">
            {joinDetails(formatDayAndTime(entry.createdAt), t('admin.audit.by', { name: entry.adminName }))}
          </Text>
        </Column>
        {openOrder && <Icon name="chevron-forward" size={18} color="hint" />}
      </Row>
    </Card>
  );
}
