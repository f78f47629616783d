import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ContactsScreen from '../Contacts/ContactsScreen';
import DocumentsScreen from '../Documents/DocumentsScreen';
import FormsScreen from '../Forms/FormsScreen';
import OutboxScreen from '../Outbox/OutboxScreen';
import SettingsScreen from '../Settings/SettingsScreen';
import TabBar from './View/TabBar';
import TabScene from './View/TabScene';

const Tabs = createBottomTabNavigator();

const TAB_ROUTES = [
  { name: 'Forms', component: FormsScreen },
  { name: 'Documents', component: DocumentsScreen },
  { name: 'Contacts', component: ContactsScreen },
  { name: 'Outbox', component: OutboxScreen },
  { name: 'Settings', component: SettingsScreen },
];

const renderTabBar = props => <TabBar {...props} />;

const renderScreenLayout = ({ children }) => <TabScene>{children}</TabScene>;

const HomeScreen = () => (
  <Tabs.Navigator
    tabBar={renderTabBar}
    screenLayout={renderScreenLayout}
    screenOptions={{ headerShown: false }}
  >
    {TAB_ROUTES.map(route => (
      <Tabs.Screen key={route.name} {...route} />
    ))}
  </Tabs.Navigator>
);

export default HomeScreen;
