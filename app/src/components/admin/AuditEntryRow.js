import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useAuditText } from '../../hooks/admin/useAuditText';
import { useFormat } from '../../hooks/core/useFormat';
import { isolateText, joinDetails } from '../../utils/text';
import Touchable from '../controls/Touchable';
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
  revoked: 'error',
};

export default function AuditEntryRow({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormat();
  const { getTitle, getSubject, getDetails } = useAuditText();
  const { isRtl } = useTheme();
  // In Arabic, an amount would otherwise join the direction of a Latin name before it.
  const subject = isRtl ? isolateText(getSubject(entry)) : getSubject(entry);
  const actionWords = entry.action.split('_');
  const openOrder = entry.orderId
    ? () => navigation.navigate('AdminOrder', { orderId: entry.orderId })
    : undefined;
  const Container = openOrder ? Touchable : View;

  return (
    <Container accessible style={styles.row} onPress={openOrder}>
      <IconTile name={ICONS_BY_SUBJECT[actionWords[0]]} tone={TONES_BY_VERB[actionWords.at(-1)] ?? 'info'} />
      <Column grow>
        <Row>
          <Text variant="label" grow>
            {getTitle(entry)}
          </Text>
          <Text variant="caption" color="hint">
            {formatTime(entry.createdAt)}
          </Text>
        </Row>
        <Row>
          <Column grow>
            <Text color="secondary">{joinDetails(subject, getDetails(entry))}</Text>
            <Text variant="caption" color="hint">
              {t('admin.audit.by', { name: entry.adminName })}
            </Text>
          </Column>
          {openOrder && <Icon name="chevron-forward" size={18} color="hint" />}
        </Row>
      </Column>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
