import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useAuditText } from '../../../hooks/admin/useAuditText';
import { useFormat } from '../../../hooks/core/useFormat';
import { useOrderText } from '../../../hooks/orders/useOrderText';
import { getLocalDate } from '../../../utils/format';
import { isAborted } from '../../../utils/orders/stages';
import { isolateText, joinDetails } from '../../../utils/text';
import TimelineRow from '../../data/TimelineRow';
import Icon from '../../ui/Icon';
import Text from '../../ui/Text';

/** Returns the order's status changes, offers and admin actions as one list, oldest first. */
function useHistoryEntries({ order, offers, auditEntries }) {
  const { t } = useTranslation();
  const { getReasonText, getStatusLabel } = useOrderText();
  const auditText = useAuditText();

  // An admin's cancellation is also an audit entry, which names the admin.
  const events = order.events.filter(({ actor }) => actor !== 'admin');
  return [
    ...events.map(({ status, actor, reason, createdAt }) => ({
      createdAt,
      ...(isAborted({ status }) ? { icon: 'close', tone: 'error' } : { icon: 'checkmark', tone: 'success' }),
      title: getStatusLabel({ kind: order.kind, status }),
      detail: joinDetails(t(`admin.order.actors.${actor}`), reason && getReasonText(reason)),
    })),
    ...offers.map(({ riderName, status, createdAt }) => ({
      createdAt,
      icon: 'bicycle',
      tone: 'info',
      title: t('admin.order.offeredTo', { name: riderName || t('admin.deletedUser') }),
      detail: t(`admin.order.offerStatuses.${status}`),
    })),
    ...auditEntries.map((entry) => ({
      createdAt: entry.createdAt,
      icon: 'shield-checkmark',
      tone: 'primary',
      title: auditText.getTitle(entry),
      detail: joinDetails(
        t('admin.audit.by', { name: isolateText(entry.adminName) }),
        auditText.getDetails(entry),
      ),
    })),
  ].sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}

export default function OrderHistory({ details }) {
  const { colors } = useTheme();
  const { formatDayAndTime, formatTime } = useFormat();
  const entries = useHistoryEntries(details);
  const { createdAt: orderedAt, timeZone } = details.order;

  function formatEntryTime(instant) {
    const isOrderDay = getLocalDate(instant, timeZone) === getLocalDate(orderedAt, timeZone);
    return (isOrderDay ? formatTime : formatDayAndTime)(instant, timeZone);
  }

  return (
    <View>
      {entries.map(({ createdAt, icon, tone, title, detail }, index) => (
        <TimelineRow
          key={index}
          marker={
            <View style={[styles.marker, { backgroundColor: colors[`${tone}Tint`] }]}>
              <Icon name={icon} size={15} color={tone} />
            </View>
          }
          time={formatEntryTime(createdAt)}
          isLast={index === entries.length - 1}
        >
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="hint">
            {detail}
          </Text>
        </TimelineRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 26,
    height: 26,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
