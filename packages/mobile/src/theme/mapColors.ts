// Colours of the map itself, and the Google Maps styles made from them.
import type { MapStyleElement } from 'react-native-maps';

export const BASE_MAP_COLORS = {
  light: {
    land: '#EEF0F2',
    building: '#E3E5E9',
    road: '#FFFFFF',
    highway: '#DADEE5',
    park: '#D3EBD2',
    water: '#BFDDF7',
    label: '#70737B',
  },
  dark: {
    land: '#22252B',
    building: '#292D34',
    road: '#33373F',
    highway: '#434853',
    park: '#1E3527',
    water: '#172B45',
    label: '#9599A2',
  },
};

/** Return a muted style without businesses or transit, so that route colours stand out. */
function buildGoogleMapStyle(colors: typeof BASE_MAP_COLORS.light): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.highway }],
    },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.road }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: colors.highway }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
  ];
}

export const GOOGLE_MAP_STYLES = {
  light: buildGoogleMapStyle(BASE_MAP_COLORS.light),
  dark: buildGoogleMapStyle(BASE_MAP_COLORS.dark),
};
