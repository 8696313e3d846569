import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../context/ThemeContext';
import { useUser } from '../../hooks/account/useAccount';
import { useChatThread } from '../../hooks/chat/useChatThread';
import { joinDetails } from '../../utils/text';
import Button from '../controls/Button';
import IconButton from '../controls/IconButton';
import CountBadge from '../ui/CountBadge';

function ThreadButton({ orderId, isIconOnly }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const unreadCount = useChatThread(orderId).data?.unreadCount ?? 0;
  const buttonProps = {
    icon: 'chatbubble-ellipses',
    label: t('chat.title'),
    'aria-label': joinDetails(
      t('chat.title'),
      unreadCount > 0 && t('chat.unreadCount', { count: unreadCount }),
    ),
    onPress: () => navigation.navigate('Chat', { orderId }),
  };

  return (
    <View>
      {isIconOnly ? <IconButton variant="tinted" {...buttonProps} /> : <Button {...buttonProps} />}
      <View aria-hidden style={styles.badgePosition}>
        <CountBadge count={unreadCount} style={styles.badge} />
      </View>
    </View>
  );
}

/** Opens the chat of `order` and shows its unread count. It renders nothing until the order has a rider. */
export default function ChatButton({ order }) {
  const isRider = useUser()?.role === 'rider';
  return isRider || order.rider ? <ThreadButton orderId={order.id} isIconOnly={isRider} /> : null;
}

const useStyles = createStylesHook(({ colors }) => ({
  badgePosition: { position: 'absolute', top: -6, end: -6, pointerEvents: 'none' },
  badge: { minWidth: 22, borderWidth: 2, borderColor: colors.surface },
}));
