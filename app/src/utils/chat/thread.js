/** Returns the paged `threadData` with `message` on its first page, which is sorted newest first. */
export function insertMessage(threadData, message) {
  const [firstPage, ...laterPages] = threadData.pages;
  if (threadData.pages.some((page) => page.items.some(({ id }) => id === message.id))) return threadData;
  const items = [message, ...firstPage.items].sort(
    (first, second) => second.sequenceNumber - first.sequenceNumber,
  );
  return { ...threadData, pages: [{ ...firstPage, items }, ...laterPages] };
}

function getStoredMessageState(message, userId) {
  if (message.senderId !== userId) return 'received';
  return message.readAt ? 'read' : 'delivered';
}

/** Returns all messages newest first, each with a `state`: pending, failed, delivered, read or received. */
export function mergeMessages(storedMessages, queuedMessages, userId) {
  const storedClientIds = new Set(storedMessages.map((message) => message.clientId));
  return [
    ...queuedMessages
      .filter((message) => !storedClientIds.has(message.clientId))
      .map((message) => ({ ...message, state: message.errorCode ? 'failed' : 'pending' }))
      .reverse(),
    ...storedMessages.map((message) => ({ ...message, state: getStoredMessageState(message, userId) })),
  ];
}
