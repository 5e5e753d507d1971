// Every screen and state of the app, by name, for the screenshots and the accessibility tests.

import { accountScenes } from './accountScenes';
import { alertScenes } from './alertScenes';
import { directoryScenes } from './directoryScenes';
import { mapScenes } from './mapScenes';
import { menuScenes } from './menuScenes';
import type { Scenes } from './Phone';
import { vehicleScenes } from './vehicleScenes';

export const COLOR_SCHEMES = ['light', 'dark'] as const;

export const SCENES: Scenes = {
  ...accountScenes,
  ...mapScenes,
  ...vehicleScenes,
  ...directoryScenes,
  ...alertScenes,
  ...menuScenes,
};
