import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Linking } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { VEHICLE_ICONS } from '../../../components/vehicleIcons';
import { useMode } from '../../../hooks/useMode';
import { useOrganization } from '../../../hooks/useOrganization';
import { useOrganizationScope } from '../../../hooks/useOrganizationScope';
import { usePlatform } from '../../../hooks/usePlatform';

const OTHER_MODES = {
  fleet: { mode: 'school', name: 'School' },
  school: { mode: 'fleet', name: 'Fleet' },
} as const;

export function NoVehiclesPanel() {
  const { mode, setMode, availableModes } = useMode();
  const isAdmin = useOrganization().role === 'admin';
  const consoleUrl = `${usePlatform().config.serverUrl}/console/`;
  const otherMode = OTHER_MODES[mode];
  const hasVehiclesInOtherMode =
    useOrganizationScope().vehicles.getRecords().length > 0 &&
    availableModes.includes(otherMode.mode);

  const guidance = isAdmin
    ? {
        message: 'Add vehicles and connect their trackers in the web console.',
        action: { label: 'Open web console', onPress: () => void Linking.openURL(consoleUrl) },
      }
    : { message: 'They appear here once an admin adds them in the web console.' };
  const otherModeGuidance = {
    message: `Your organization’s vehicles are all in ${otherMode.name} mode.`,
    action: { label: `Switch to ${otherMode.name}`, onPress: () => setMode(otherMode.mode) },
  };

  return (
    <BottomSheetScrollView>
      <EmptyState
        isCompact
        icon={VEHICLE_ICONS[mode]}
        tone="accent"
        title={hasVehiclesInOtherMode && mode === 'school' ? 'No buses yet' : 'No vehicles yet'}
        {...(hasVehiclesInOtherMode ? otherModeGuidance : guidance)}
      />
    </BottomSheetScrollView>
  );
}
