import { BASE_MAP_COLORS } from '../../../packages/mobile/src/theme/mapColors';

export interface BaseMapStyle {
  land: string;
  road: string;
  highway: string;
  park: string;
  water: string;
  label: string;
  labelHalo: string;
  roofs: string[];
  /** Empty for a style that draws no trees. */
  trees: string[];
  /** Buildings are drawn from this zoom up. */
  minBuildingZoom: number;
}

function buildStandardStyle(colors: typeof BASE_MAP_COLORS.light): BaseMapStyle {
  return {
    ...colors,
    labelHalo: colors.land,
    roofs: [colors.building],
    trees: [],
    minBuildingZoom: 15.5,
  };
}

export const BASE_MAP_STYLES = {
  light: buildStandardStyle(BASE_MAP_COLORS.light),
  dark: buildStandardStyle(BASE_MAP_COLORS.dark),
  satellite: {
    land: '#4B5140',
    road: '#6C6C66',
    highway: '#8C8A80',
    park: '#3A5530',
    water: '#1F3D40',
    label: '#FFFFFF',
    labelHalo: '#23271F',
    roofs: ['#77756E', '#8A8275', '#5C5A58', '#75594B', '#9C9A93', '#4E4F50'],
    trees: ['#26381F', '#2E4426', '#37502B', '#1F2F1C'],
    minBuildingZoom: 0,
  } satisfies BaseMapStyle,
};

export type BaseMapStyleName = keyof typeof BASE_MAP_STYLES;
