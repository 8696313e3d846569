import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/core/useFormat';
import Button from '../controls/Button';
import Column from '../ui/Column';
import Text from '../ui/Text';
import MessageBubble from './MessageBubble';

/** `messages` are sorted newest first, and `query` loads the earlier ones. */
export default function MessageList({ messages, query, timeZone }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const listRef = useRef(null);
  const newestPendingId = messages.find((message) => message.state === 'pending')?.clientId;

  useEffect(() => {
    if (newestPendingId) listRef.current.scrollToOffset({ offset: 0 });
  }, [newestPendingId]);

  function loadEarlierMessages() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  function renderMessage({ item: message, index }) {
    const day = formatDay(message.sentAt, timeZone);
    const previousMessage = messages[index + 1];
    const isFirstOfDay = !previousMessage || formatDay(previousMessage.sentAt, timeZone) !== day;
    return (
      <Column gap="sm" style={styles.message}>
        {isFirstOfDay && (
          <Text variant="caption" color="hint" align="center">
            {day}
          </Text>
        )}
        <MessageBubble message={message} timeZone={timeZone} />
      </Column>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      keyExtractor={(message) => message.id ?? message.clientId}
      renderItem={renderMessage}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="text"
            label={t('common.loadMore')}
            loading={query.isFetchingNextPage}
            onPress={loadEarlierMessages}
          />
        ) : null
      }
      onEndReached={query.isFetchNextPageError ? undefined : loadEarlierMessages}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  message: { paddingVertical: spacing.xs },
});
