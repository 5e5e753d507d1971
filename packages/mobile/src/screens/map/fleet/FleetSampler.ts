import { compareNames } from '../../../helpers/sorting';
import type { OrganizationScope } from '../../../services/OrganizationScope';
import { getServerTime } from '../../../services/serverClock';
import type { Vehicle } from '../../../services/types';
import { buildSnapshot, type VehicleSnapshot } from './snapshots';

/**
 * Holds a snapshot of every vehicle, in label order. Clusters, counts and list order are derived
 * from periodic samples, so their cost does not depend on the rate of updates.
 */
export class FleetSampler {
  private snapshots: readonly VehicleSnapshot[] = [];
  private labelRanks = new Map<string, number>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly scope: Pick<OrganizationScope, 'vehicles' | 'activeTrips'>) {}

  getSnapshots(): readonly VehicleSnapshot[] {
    return this.snapshots;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  takeSample(sosVehicleIds: ReadonlySet<string | null>): void {
    const { vehicles, activeTrips } = this.scope;
    const serverTimeMs = getServerTime();
    this.snapshots = this.sortByLabel(vehicles.getRecords()).map(vehicle =>
      buildSnapshot({
        vehicle,
        trip: activeTrips.getRecord(vehicle.id),
        hasSos: sosVehicleIds.has(vehicle.id),
        serverTimeMs,
      }),
    );
    this.listeners.forEach(listener => listener());
  }

  /** Collation is slow on Hermes, so it runs only when a new label appears. */
  private sortByLabel(vehicles: readonly Vehicle[]): Vehicle[] {
    if (vehicles.some(({ label }) => !this.labelRanks.has(label))) {
      const sortedLabels = vehicles.map(({ label }) => label).sort(compareNames);
      this.labelRanks = new Map(sortedLabels.map((label, rank) => [label, rank]));
    }
    return vehicles
      .map(vehicle => ({ vehicle, rank: this.labelRanks.get(vehicle.label) ?? 0 }))
      .sort((first, second) => first.rank - second.rank)
      .map(({ vehicle }) => vehicle);
  }
}
