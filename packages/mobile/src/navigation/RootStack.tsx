import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AlertDetailScreen } from '../screens/alerts/AlertDetailScreen';
import { OrganizationPickerScreen } from '../screens/auth/OrganizationPickerScreen';
import { OrganizationScreen } from '../screens/menu/OrganizationScreen';
import { ProfileScreen } from '../screens/menu/ProfileScreen';
import { SettingsScreen } from '../screens/menu/SettingsScreen';
import { RouteMonitorScreen } from '../screens/routes/RouteMonitorScreen';
import { RoutesScreen } from '../screens/routes/RoutesScreen';
import { RunDetailScreen } from '../screens/routes/RunDetailScreen';
import { SiteDetailScreen } from '../screens/sites/SiteDetailScreen';
import { SitesScreen } from '../screens/sites/SitesScreen';
import { StopDetailScreen } from '../screens/stops/StopDetailScreen';
import { PastTripScreen } from '../screens/vehicles/PastTripScreen';
import { VehicleTrackScreen } from '../screens/vehicles/VehicleTrackScreen';
import { Tabs } from './Tabs';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="VehicleTrack" component={VehicleTrackScreen} />
      <Stack.Screen name="PastTrip" component={PastTripScreen} />
      <Stack.Screen name="Routes" component={RoutesScreen} />
      <Stack.Screen name="RouteMonitor" component={RouteMonitorScreen} />
      <Stack.Screen name="RunDetail" component={RunDetailScreen} />
      <Stack.Screen name="StopDetail" component={StopDetailScreen} />
      <Stack.Screen name="Sites" component={SitesScreen} />
      <Stack.Screen name="SiteDetail" component={SiteDetailScreen} />
      <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Organization" component={OrganizationScreen} />
      <Stack.Screen name="OrganizationPicker" component={OrganizationPickerScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
