import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';

import { DetailSkeleton } from '../../components/DetailSkeleton';
import { IconButton } from '../../components/IconButton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RemovedState } from '../../components/RemovedState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TabStrip } from '../../components/TabStrip';
import { joinDetails, VEHICLE_NOUNS } from '../../helpers/wording';
import { useMode } from '../../hooks/useMode';
import { useRoute } from '../../hooks/useRoute';
import { useVehicle } from '../../hooks/useVehicle';
import { useVehicles } from '../../hooks/useVehicles';
import type { RootScreenProps } from '../../navigation/types';
import type { Vehicle } from '../../services/types';
import { AttendanceTab } from './attendance/AttendanceTab';
import { CurrentTripTab } from './current/CurrentTripTab';
import { PastTripsTab } from './past/PastTripsTab';
import { ScheduleTab } from './schedule/ScheduleTab';
import { useCallDriver } from './useCallDriver';

const TABS = [
  { value: 'current', label: 'Current trip' },
  { value: 'schedule', label: 'Schedule' },
  { value: 'past', label: 'Past trips' },
  { value: 'attendance', label: 'Attendance' },
] as const;

const TAB_COMPONENTS = {
  current: CurrentTripTab,
  schedule: ScheduleTab,
  past: PastTripsTab,
  attendance: AttendanceTab,
};

// Only the list's loading state is needed, so other vehicles' positions cause no render.
const selectCount = (vehicles: Vehicle[]): number => vehicles.length;

export function VehicleTrackScreen({ route: { params } }: RootScreenProps<'VehicleTrack'>) {
  const vehiclesQuery = useVehicles(selectCount);
  const vehicle = useVehicle(params.vehicleId);
  const route = useRoute(vehicle?.routeId ?? null);
  const nouns = VEHICLE_NOUNS[useMode().mode];
  const callDriver = useCallDriver(vehicle);
  const [tab, setTab] = useState(params.tab ?? 'current');
  const TabContent = TAB_COMPONENTS[tab];

  if (!vehicle) {
    return (
      <Screen hasBottomInset>
        <ScreenHeader title={nouns.title} />
        <QueryBoundary
          query={vehiclesQuery}
          subject={`this ${nouns.singular}`}
          skeleton={<DetailSkeleton />}
        >
          {() => <RemovedState noun={nouns.singular} />}
        </QueryBoundary>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title={vehicle.label}
        subtitle={joinDetails(vehicle.plate, route?.name)}
        trailing={
          callDriver && (
            <IconButton icon={Phone} color="accent" label="Call driver" onPress={callDriver} />
          )
        }
      />
      <TabStrip
        tabs={TABS.filter(({ value }) => value !== 'attendance' || vehicle.mode === 'school')}
        value={tab}
        onChange={setTab}
      />
      <TabContent key={vehicle.id} vehicle={vehicle} />
    </Screen>
  );
}
