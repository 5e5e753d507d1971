import { ScrollView } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { MODE_NAMES } from '../../helpers/wording';
import { useMode } from '../../hooks/useMode';
import { useSettings } from '../../hooks/useSettings';
import { ChoiceRow } from './ChoiceRow';
import { NotificationSettings } from './NotificationSettings';

const MAP_TYPE_OPTIONS = [
  { value: 'standard', label: 'Standard' },
  { value: 'satellite', label: 'Satellite' },
] as const;

const UNIT_OPTIONS = [
  { value: 'km', label: 'km' },
  { value: 'mi', label: 'mi' },
] as const;

const THEME_OPTIONS = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen() {
  const { settings, updateSettings } = useSettings();
  const { availableModes, setMode } = useMode();

  return (
    <Screen hasBottomInset>
      <ScreenHeader title="Settings" />
      <ScrollView>
        <SectionHeader title="Map" />
        <ChoiceRow
          label="Map type"
          options={MAP_TYPE_OPTIONS}
          value={settings.mapType}
          onChange={mapType => updateSettings({ mapType })}
        />
        <ChoiceRow
          label="Units"
          options={UNIT_OPTIONS}
          value={settings.units}
          onChange={units => updateSettings({ units })}
        />
        <SwitchRow
          title="Show my location"
          subtitle="Stays on this phone"
          value={settings.showMyLocation}
          onValueChange={showMyLocation => updateSettings({ showMyLocation })}
        />
        <SectionHeader title="General" />
        {availableModes.length > 1 && (
          <ChoiceRow
            label="Start in"
            options={availableModes.map(mode => ({ value: mode, label: MODE_NAMES[mode] }))}
            value={settings.defaultMode}
            onChange={defaultMode => {
              updateSettings({ defaultMode });
              setMode(defaultMode);
            }}
          />
        )}
        <ChoiceRow
          label="Theme"
          options={THEME_OPTIONS}
          value={settings.theme}
          onChange={theme => updateSettings({ theme })}
        />
        <NotificationSettings />
      </ScrollView>
    </Screen>
  );
}
