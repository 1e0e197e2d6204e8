import {
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useAppSelector } from '../hooks/useStore';
import { AskScreen } from '../screens/ask/AskScreen';
import { CaptureScreen } from '../screens/capture/CaptureScreen';
import { formatReviewCount } from '../screens/capture/formatReviewCount';
import { ClientsScreen } from '../screens/clients/ClientsScreen';
import { MeScreen } from '../screens/me/MeScreen';
import { TasksScreen } from '../screens/tasks/TasksScreen';
import { selectReviewCount } from '../store';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const MAX_BADGE_COUNT = 99;

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function getCaptureOptions(reviewCount: number): BottomTabNavigationOptions {
  if (reviewCount === 0) {
    return {};
  }
  return {
    tabBarBadge:
      reviewCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : reviewCount,
    tabBarAccessibilityLabel: `Capture, ${formatReviewCount(reviewCount)}`,
  };
}

export function TabNavigator(): ReactElement {
  const reviewCount = useAppSelector(selectReviewCount);
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Capture"
        component={CaptureScreen}
        options={getCaptureOptions(reviewCount)}
      />
      <Tab.Screen name="Ask" component={AskScreen} />
      <Tab.Screen name="Tasks" component={TasksScreen} />
      <Tab.Screen name="Clients" component={ClientsScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
