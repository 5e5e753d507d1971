import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

// React Navigation needs type aliases here: an interface has no implicit index signature.
export type TabParamList = {
  Map: undefined;
  Stops: undefined;
  Alerts: undefined;
  Menu: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  VehicleTrack: { vehicleId: string; tab?: 'current' | 'schedule' | 'past' | 'attendance' };
  PastTrip: { tripId: string };
  Routes: undefined;
  RouteMonitor: { routeId: string };
  RunDetail: { routeId: string; runId: string };
  StopDetail: { stopId: string };
  Sites: undefined;
  SiteDetail: { siteId: string };
  AlertDetail: { alertId: string };
  Profile: undefined;
  Organization: undefined;
  OrganizationPicker: undefined;
  Settings: undefined;
};

export type RootScreenProps<TName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  TName
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- The library's documented way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
