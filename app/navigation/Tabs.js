import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Later from '../components/Later';
import { useWaitingCount } from '../stores/inbox';
import { screenLayout } from './stackOptions';
import TabBar from './TabBar';

export const TABS = [
  {
    name: 'Here',
    getComponent: () => require('../views/HereView').default,
    path: '',
    icon: 'location',
    labelKey: 'common.tabs.here',
  },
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
  {
    name: 'Settings',
    getComponent: () => require('../views/SettingsView').default,
    path: 'app/settings',
    icon: 'person',
    labelKey: 'common.tabs.settings',
  },
];

const tabLayout = ({ children }) => screenLayout({ children: <Later>{children}</Later> });

const Tab = createBottomTabNavigator();

export default function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={tabLayout}
      tabBar={(props) => <TabBar tabs={TABS} {...props} />}
    >
      {TABS.map(({ name, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}
