/** The stacking order of map features. A feature keeps its layer for as long as it is mounted. */
export const MAP_LAYERS = {
  line: 1,
  stop: 2,
  label: 3,
  pin: 4,
  vehicle: 5,
  cluster: 6,
} as const;
