import { BottomSheetScrollView } from '@gorhom/bottom-sheet';

import { EmptyState } from '../../../components/EmptyState';
import { SetupState } from '../../../components/SetupState';
import { VEHICLE_ICONS } from '../../../components/vehicleIcons';
import { MODE_NAMES, VEHICLE_NOUNS } from '../../../helpers/wording';
import { useMode } from '../../../hooks/useMode';
import { useOrganizationScope } from '../../../hooks/useOrganizationScope';

export function NoVehiclesPanel() {
  const { mode, setMode, availableModes } = useMode();
  const otherMode = mode === 'fleet' ? 'school' : 'fleet';
  const hasVehiclesInOtherMode =
    useOrganizationScope().vehicles.getRecords().length > 0 && availableModes.includes(otherMode);

  return (
    <BottomSheetScrollView>
      {hasVehiclesInOtherMode ? (
        <EmptyState
          isCompact
          icon={VEHICLE_ICONS[mode]}
          title={`No ${VEHICLE_NOUNS[mode].plural} yet`}
          message={`Your organization’s vehicles are all in ${MODE_NAMES[otherMode]} mode.`}
          action={{
            label: `Switch to ${MODE_NAMES[otherMode]}`,
            onPress: () => setMode(otherMode),
          }}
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
