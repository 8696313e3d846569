import { useTranslation } from 'react-i18next';

import { useUser } from '../../hooks/account/useAccount';
import { useChatEvents } from '../../hooks/chat/useChatThread';
import { useOutboxDelivery } from '../../hooks/chat/useOutboxDelivery';
import { useBanner } from '../../hooks/notifications/useBanner';
import { useSocketEvent } from '../../hooks/socket/useSocketEvent';

const TONES_BY_STATUS = { delivered: 'success', rejected: 'error', cancelled: 'error' };

function getOrderRoute(role, orderId) {
  if (role === 'rider') return { name: 'ActiveJob', isTab: true };
  return { name: role === 'customer' ? 'Tracking' : 'StoreOrder', params: { orderId } };
}

/** Shows banners for order and chat events, and runs chat delivery. Mount it once, in the NavigationContainer. */
export default function NotificationListener() {
  const { t, i18n } = useTranslation();
  const user = useUser();
  const showBanner = useBanner();
  useChatEvents();
  useOutboxDelivery();

  useSocketEvent('order.status', ({ orderId, number, kind, status, actor }) => {
    if (!user?.notifyOrders || !actor || actor === user.role) return;
    // A role is notified only of the statuses that it has a message for.
    const messageKey = `notifications.${user.role}.${kind}.${status}`;
    if (!i18n.exists(messageKey)) return;
    showBanner({
      title: t('common.orderNumber', { number }),
      message: t(messageKey),
      icon: kind === 'parcel' ? 'cube' : 'receipt',
      tone: TONES_BY_STATUS[status] ?? 'primary',
      route: getOrderRoute(user.role, orderId),
    });
  });

  useSocketEvent('order.notice', ({ orderId, number, notice }) => {
    if (!user?.notifyOrders) return;
    showBanner({
      title: t('common.orderNumber', { number }),
      message: t(`notifications.notices.${notice}`),
      icon: 'swap-horizontal',
      tone: 'warning',
      route: getOrderRoute(user.role, orderId),
    });
  });

  useSocketEvent('chat.message', ({ orderId, senderId, text }) => {
    if (!user?.notifyChat || senderId === user.id) return;
    showBanner({
      title: t(`notifications.${user.role}.newMessage`),
      message: text,
      icon: 'chatbubble-ellipses',
      route: { name: 'Chat', params: { orderId } },
    });
  });

  useSocketEvent('problem.resolved', ({ orderId }) => {
    if (!user?.notifyOrders) return;
    showBanner({
      message: t('notifications.problemResolved'),
      icon: 'help-buoy',
      route: { name: user.role === 'rider' ? 'JobDetails' : 'OrderDetails', params: { orderId } },
    });
  });

  return null;
}
