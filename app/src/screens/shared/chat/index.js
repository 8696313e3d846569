import ChatScreen from './ChatScreen';

export const chatScreens = { Chat: ChatScreen };
