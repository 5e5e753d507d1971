import { BottomSheetScrollView } from '@gorhom/bottom-sheet';

import { EmptyState } from '../../../components/EmptyState';
import { SetupState } from '../../../components/SetupState';
import { VEHICLE_ICONS } from '../../../components/vehicleIcons';
import { VEHICLE_NOUNS } from '../../../helpers/wording';
import { useMode } from '../../../hooks/useMode';
import { useOrganizationScope } from '../../../hooks/useOrganizationScope';

const OTHER_MODES = {
  fleet: { mode: 'school', name: 'School' },
  school: { mode: 'fleet', name: 'Fleet' },
} as const;

export function NoVehiclesPanel() {
  const { mode, setMode, availableModes } = useMode();
  const otherMode = OTHER_MODES[mode];
  const hasVehiclesInOtherMode =
    useOrganizationScope().vehicles.getRecords().length > 0 &&
    availableModes.includes(otherMode.mode);

  return (
    <BottomSheetScrollView>
      {hasVehiclesInOtherMode ? (
        <EmptyState
          isCompact
          icon={VEHICLE_ICONS[mode]}
          title={`No ${VEHICLE_NOUNS[mode].plural} yet`}
          message={`Your organization’s vehicles are all in ${otherMode.name} mode.`}
          action={{ label: `Switch to ${otherMode.name}`, onPress: () => setMode(otherMode.mode) }}
        />
      ) : (
        <SetupState
          isCompact
          icon={VEHICLE_ICONS[mode]}
          title="No vehicles yet"
          adminMessage="Add vehicles and connect their trackers in the web console."
        />
      )}
    </BottomSheetScrollView>
  );
}
