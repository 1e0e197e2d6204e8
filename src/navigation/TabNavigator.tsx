import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AskScreen } from '../screens/ask/AskScreen';
import { CaptureScreen } from '../screens/capture/CaptureScreen';
import { ClientsScreen } from '../screens/clients/ClientsScreen';
import { MeScreen } from '../screens/me/MeScreen';
import { TasksScreen } from '../screens/tasks/TasksScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Capture" component={CaptureScreen} />
      <Tab.Screen name="Ask" component={AskScreen} />
      <Tab.Screen name="Tasks" component={TasksScreen} />
      <Tab.Screen name="Clients" component={ClientsScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
