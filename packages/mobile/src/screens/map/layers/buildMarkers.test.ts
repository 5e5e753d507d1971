import { projectCoordinate, unprojectPoint } from '../../../components/map/projection';
import type { Vehicle } from '../../../services/types';
import { buildVehicle, getTimestampMinutesAgo } from '../../../testing/builders';
import { buildSnapshot } from '../fleet/snapshots';
import { buildMarkers } from './buildMarkers';

const VIEWPORT = {
  center: { lat: 40.76, lng: -111.89 },
  zoom: 13.6,
  size: { width: 390, height: 380 },
};

/** `x` and `y` are points from the centre of the viewport. */
function buildSnapshotAt(id: string, x: number, y: number, overrides: Partial<Vehicle> = {}) {
  const center = projectCoordinate(VIEWPORT.center, VIEWPORT.zoom);
  const coordinate = unprojectPoint({ x: center.x + x, y: center.y + y }, VIEWPORT.zoom);
  return buildSnapshot({
    vehicle: buildVehicle({ id, ...coordinate, ...overrides }),
    serverTimeMs: Date.now(),
  });
}

test('keeps vehicles apart that do not overlap', () => {
  const snapshots = [buildSnapshotAt('a', 0, 0), buildSnapshotAt('b', 32, 0)];

  expect(buildMarkers(snapshots, VIEWPORT, null)).toMatchObject([
    { vehicleId: 'a' },
    { vehicleId: 'b' },
  ]);
});

test('clusters vehicles that overlap', () => {
  const snapshots = [buildSnapshotAt('a', 0, 0), buildSnapshotAt('b', 10, 0)];

  expect(buildMarkers(snapshots, VIEWPORT, null)).toMatchObject([{ vehicleIds: ['a', 'b'] }]);
});

test('marks a cluster that hides a vehicle needing attention', () => {
  const silentBus = buildSnapshotAt('b', 0, 0, { lastUpdate: getTimestampMinutesAgo(6) });

  const markers = buildMarkers([buildSnapshotAt('a', 0, 0), silentBus], VIEWPORT, null);

  expect(markers).toMatchObject([{ needsAttention: true }]);
});

test('labels a small cluster with the late vehicle that it hides', () => {
  const lateBus = {
    ...buildSnapshotAt('b', 0, 0, { label: 'Bus 9' }),
    attentionReason: 'late' as const,
  };

  const markers = buildMarkers([buildSnapshotAt('a', 0, 0), lateBus], VIEWPORT, null);

  expect(markers).toMatchObject([{ label: { text: 'Bus 9 · late' } }]);
});

test('takes the selected vehicle out of its cluster', () => {
  const snapshots = ['a', 'b', 'c'].map(id => buildSnapshotAt(id, 0, 0));

  expect(buildMarkers(snapshots, VIEWPORT, 'a')).toMatchObject([
    { vehicleId: 'a' },
    { vehicleIds: ['b', 'c'] },
  ]);
});

test('omits a vehicle far outside the viewport', () => {
  expect(buildMarkers([buildSnapshotAt('a', 2000, 0)], VIEWPORT, null)).toEqual([]);
});

test('omits a vehicle that never reported', () => {
  const snapshot = buildSnapshotAt('a', 0, 0, { lat: null, lng: null });

  expect(buildMarkers([snapshot], VIEWPORT, 'a')).toEqual([]);
});

test('orders markers independently of the order of the vehicles', () => {
  const snapshots = ['c', 'a', 'b'].map((id, index) => buildSnapshotAt(id, index * 90, 0));

  expect(buildMarkers(snapshots, VIEWPORT, 'b').map(({ key }) => key)).toEqual(['a', 'b', 'c']);
});

test('moves a label above its marker when another marker is below', () => {
  const snapshots = [buildSnapshotAt('a', 0, 0), buildSnapshotAt('b', 0, 34)];

  expect(buildMarkers(snapshots, VIEWPORT, null)).toMatchObject([
    { labelPlacement: 'above' },
    { labelPlacement: 'below' },
  ]);
});

test('hides a label that has no free side', () => {
  const snapshots = ['a', 'b', 'c'].map((id, index) => buildSnapshotAt(id, 0, index * 34));

  expect(buildMarkers(snapshots, VIEWPORT, null)[1]).toMatchObject({ labelPlacement: null });
});

test('shortens a long label in the middle and keeps its state', () => {
  const label = 'Mountain View Wheelchair Bus 12';
  const snapshot = buildSnapshotAt('a', 0, 0, { label, lastUpdate: getTimestampMinutesAgo(6) });

  expect(buildMarkers([snapshot], VIEWPORT, null)).toMatchObject([
    { label: 'Mountain…Bus 12 · offline' },
  ]);
});

test('draws 2,000 vehicles as fewer than 150 markers', () => {
  const snapshots = Array.from({ length: 2000 }, (_, index) =>
    buildSnapshotAt(`vehicle-${index}`, (index % 45) * 16 - 360, Math.floor(index / 45) * 16 - 360),
  );

  expect(buildMarkers(snapshots, VIEWPORT, null).length).toBeLessThan(150);
});
