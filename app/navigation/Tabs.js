import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import HereView from '../views/HereView';
import SettingsView from '../views/SettingsView';
import { conversationTabs } from './conversationScreens';
import TabBar from './TabBar';

export const TABS = [
  { name: 'Here', component: HereView, path: '', icon: 'location', labelKey: 'common.tabs.here' },
  ...conversationTabs,
  { name: 'Settings', component: SettingsView, path: 'app/settings', icon: 'person', labelKey: 'common.tabs.settings' },
];

const Tab = createBottomTabNavigator();

export default function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar tabs={TABS} {...props} />}>
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
