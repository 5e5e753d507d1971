// The preferences that are kept on the phone, for all of its users.
import type { AlertCategory, Mode } from '../services/types';

export type MapType = 'standard' | 'satellite';
export type Units = 'km' | 'mi';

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
