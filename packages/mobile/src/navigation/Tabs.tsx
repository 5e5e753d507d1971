import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { MenuScreen } from '../screens/menu/MenuScreen';
import { StopsScreen } from '../screens/stops/StopsScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Stops" component={StopsScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
      <Tab.Screen name="Menu" component={MenuScreen} />
    </Tab.Navigator>
  );
}
