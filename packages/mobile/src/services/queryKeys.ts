// The first element of every query key is the resource name that the live connection refetches.
export const queryKeys = {
  vehicles: ['vehicles'],
  activeTrips: ['trips', 'active'],
  routes: ['routes'],
  stops: ['stops'],
  sites: ['sites'],
} as const;
