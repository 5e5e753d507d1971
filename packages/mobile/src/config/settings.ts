// The preferences that are kept on the phone, for all of its users.
import type { Units } from '../helpers/units';
import type { AlertCategory, Mode } from '../services/types';

type MapType = 'standard' | 'satellite';

export interface Settings {
  mapType: MapType;
  units: Units;
  defaultMode: Mode;
  theme: 'system' | 'light' | 'dark';
  pushCategories: AlertCategory[];
  showMyLocation: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  mapType: 'standard',
  units: 'km',
  defaultMode: 'school',
  theme: 'system',
  pushCategories: ['vehicle', 'user', 'expiry'],
  showMyLocation: true,
};
