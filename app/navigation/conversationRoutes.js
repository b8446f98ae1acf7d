export const INBOX = ['Tabs', { screen: 'Inbox' }];

/** Arguments for `navigate`. Routes hold ids only: they become the browser's address and history. */
export const chatRoute = (chatId) => ['Chat', { chatId }];
export const lineRoute = (openerId) => ['Line', { openerId }];
export const sendLineRoute = (personId) => ['SendLine', { personId }];

export const showsConversationText = (routeName) => ['Inbox', 'SendLine', 'Line', 'Chat'].includes(routeName);

export const alertRoute = ({ kind, id }) => (kind === 'line' || kind === 'reminder' ? lineRoute(id) : chatRoute(id));
