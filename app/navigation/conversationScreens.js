import { useWaitingCount } from '../stores/inbox';

/** Tabs between Here and Settings. */
export const conversationTabs = [
  {
    name: 'Match',
    getComponent: () => require('../views/MatchView').default,
    path: 'app/match',
    icon: 'albums',
    labelKey: 'match.title',
  },
  {
    name: 'Inbox',
    getComponent: () => require('../views/InboxView').default,
    path: 'app/inbox',
    icon: 'chatbubbles',
    labelKey: 'inbox.title',
    useBadge: useWaitingCount,
  },
];

/** Screens above the tabs. */
export const conversationScreens = [
  // The deck's own swipes would fight the gesture that goes back.
  {
    name: 'People',
    getComponent: () => require('../views/PeopleView').default,
    path: 'app/people/:personId?',
    options: { animation: 'slide_from_bottom', gestureEnabled: false },
  },
  { name: 'SendLine', getComponent: () => require('../views/SendLineView').default, path: 'app/write/:personId' },
  { name: 'Line', getComponent: () => require('../views/LineView').default, path: 'app/line/:openerId' },
  { name: 'Chat', getComponent: () => require('../views/ChatView').default, path: 'app/chat/:chatId' },
  { name: 'SuperLikes', getComponent: () => require('../views/SuperLikesView').default, path: 'app/super-likes' },
];
