import Layers from 'lucide-react-native/icons/layers';
import Scan from 'lucide-react-native/icons/scan';
import School from 'lucide-react-native/icons/school';
import Truck from 'lucide-react-native/icons/truck';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { MODE_NAMES, VEHICLE_NOUNS } from '../../../helpers/wording';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useMode } from '../../../hooks/useMode';
import { useSettings } from '../../../hooks/useSettings';
import { spacing } from '../../../theme';

const MODE_OPTIONS = [
  { value: 'fleet', label: MODE_NAMES.fleet, icon: Truck },
  { value: 'school', label: MODE_NAMES.school, icon: School },
] as const;
const MODE_OPTIONS_WITHOUT_ICONS = MODE_OPTIONS.map(({ value, label }) => ({ value, label }));

interface MapHeaderProps {
  /** Omitted when there is nothing to show. */
  onShowAll?: () => void;
}

export function MapHeader({ onShowAll }: MapHeaderProps) {
  const { mode, setMode, availableModes } = useMode();
  const { settings, updateSettings } = useSettings();
  const isNarrowWindow = useIsNarrowWindow();
  const hasRoomForIcons = !useIsLargeText() && !isNarrowWindow;
  const isSatellite = settings.mapType === 'satellite';

  return (
    <View style={styles.header}>
      {availableModes.length > 1 && (
        <SegmentedControl
          isFloating
          label="Mode"
          options={hasRoomForIcons ? MODE_OPTIONS : MODE_OPTIONS_WITHOUT_ICONS}
          value={mode}
          onChange={setMode}
        />
      )}
      <View style={styles.buttons}>
        {onShowAll && (
          <IconButton
            icon={Scan}
            variant="floating"
            label={`Show all ${VEHICLE_NOUNS[mode].plural}`}
            onPress={onShowAll}
          />
        )}
        <IconButton
          icon={Layers}
          label={isSatellite ? 'Show standard map' : 'Show satellite map'}
          variant={isSatellite ? 'filled' : 'floating'}
          onPress={() => updateSettings({ mapType: isSatellite ? 'standard' : 'satellite' })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingHorizontal: spacing.screen, pointerEvents: 'box-none' },
  buttons: { flexDirection: 'row', gap: spacing.sm, marginLeft: 'auto' },
});
