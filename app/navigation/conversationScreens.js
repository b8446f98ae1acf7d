import { useWaitingCount } from '../stores/inbox';
import ChatView from '../views/ChatView';
import InboxView from '../views/InboxView';
import LineView from '../views/LineView';
import MatchView from '../views/MatchView';
import PeopleView from '../views/PeopleView';
import SendLineView from '../views/SendLineView';
import SuperLikesView from '../views/SuperLikesView';

/** Tabs between Here and Settings. */
export const conversationTabs = [
  { name: 'Match', component: MatchView, path: 'app/match', icon: 'albums', labelKey: 'match.title' },
  {
    name: 'Inbox',
    component: InboxView,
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
    component: PeopleView,
    path: 'app/people/:personId?',
    options: { animation: 'slide_from_bottom', gestureEnabled: false },
  },
  { name: 'SendLine', component: SendLineView, path: 'app/write/:personId' },
  { name: 'Line', component: LineView, path: 'app/line/:openerId' },
  { name: 'Chat', component: ChatView, path: 'app/chat/:chatId' },
  { name: 'SuperLikes', component: SuperLikesView, path: 'app/super-likes' },
];
