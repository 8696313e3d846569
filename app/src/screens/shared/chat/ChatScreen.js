import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import ArrivalTag from '../../../components/chat/ArrivalTag';
import ChatSkeleton from '../../../components/chat/ChatSkeleton';
import Composer from '../../../components/chat/Composer';
import MessageList from '../../../components/chat/MessageList';
import Screen from '../../../components/layout/Screen';
import EmptyState from '../../../components/states/EmptyState';
import QueryView from '../../../components/states/QueryView';
import Notice from '../../../components/ui/Notice';
import { useUser } from '../../../hooks/account/useAccount';
import { useChatThread, useReadReceipts } from '../../../hooks/chat/useChatThread';
import { useOrder } from '../../../hooks/orders/useOrders';
import { enqueueMessage, useChatOutboxStore } from '../../../state/chatOutboxStore';
import { mergeMessages } from '../../../utils/chat/thread';

export default function ChatScreen({ route }) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const { id: userId, role = 'customer' } = useUser() ?? {};
  const order = useOrder(orderId).data;
  const threadQuery = useChatThread(orderId);
  const queuedMessages = useChatOutboxStore(
    useShallow((state) => state.messages.filter((message) => message.orderId === orderId)),
  );
  useReadReceipts(orderId, threadQuery);

  if (['chat_unavailable', 'not_found'].includes(threadQuery.error?.code)) {
    return (
      <Screen title={t('chat.title')}>
        <EmptyState
          illustration="chat"
          title={t('chat.unavailable.title')}
          message={t(`chat.unavailable.${role}`)}
        />
      </Screen>
    );
  }

  const thread = threadQuery.data;
  const messages = mergeMessages(thread?.items ?? [], queuedMessages, userId);
  const footer = thread?.isReadOnly ? (
    <Notice tone="secondary" icon="lock-closed-outline" message={t('chat.readOnly')} />
  ) : (
    <Composer role={role} onSend={(text) => enqueueMessage(orderId, text)} />
  );

  return (
    <Screen
      title={thread?.peerName || t('chat.title')}
      actions={order && <ArrivalTag order={order} role={role} />}
      footer={footer}
    >
      {messages.length > 0 ? (
        <MessageList messages={messages} query={threadQuery} timeZone={order?.timeZone} />
      ) : (
        <ScrollView contentContainerStyle={styles.placeholder}>
          <QueryView query={threadQuery} skeleton={<ChatSkeleton />}>
            {({ peerName, isReadOnly }) => (
              <EmptyState
                illustration="chat"
                title={t('chat.empty.title')}
                message={isReadOnly ? undefined : t(`chat.empty.${role}`, { name: peerName })}
              />
            )}
          </QueryView>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ placeholder: { flexGrow: 1, justifyContent: 'flex-end' } });
