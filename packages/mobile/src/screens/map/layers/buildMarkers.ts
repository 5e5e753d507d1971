import { projectCoordinate, type Viewport } from '../../../components/map/projection';
import type { VehicleStatus } from '../../../services/types';
import type { VehicleSnapshot } from '../fleet/snapshots';
import { clusterVehicles, type MarkerGroup } from './clusterVehicles';
import { getMarkerLabel, isLabelCritical } from './markerLabel';
import { type LabelPlacement, type LabelRequest, placeLabels } from './placeLabels';

export interface VehicleMarkerModel {
  type: 'vehicle';
  key: string;
  vehicleId: string;
  status: VehicleStatus;
  label: string;
  isLabelCritical: boolean;
  labelPlacement: LabelPlacement | null;
}

export interface ClusterMarkerModel {
  type: 'cluster';
  key: string;
  lat: number;
  lng: number;
  vehicleIds: string[];
  needsAttention: boolean;
}

export type MarkerModel = VehicleMarkerModel | ClusterMarkerModel;

function getSoleMember({ members }: MarkerGroup): VehicleSnapshot | undefined {
  return members.length === 1 ? members[0] : undefined;
}

function buildLabelRequests(groups: MarkerGroup[], zoom: number, selectedId: string | null) {
  const requests: LabelRequest[] = [];
  for (const group of groups) {
    const member = getSoleMember(group);
    if (member) {
      const { id } = member.vehicle;
      requests.push({
        id,
        text: getMarkerLabel(member),
        point: projectCoordinate(group.coordinate, zoom),
        isImportant:
          id === selectedId || member.status === 'offline' || member.attentionReason !== null,
      });
    }
  }
  const getPriority = ({ id, isImportant }: LabelRequest) =>
    Number(id === selectedId) + Number(isImportant);
  return requests.sort((first, second) => getPriority(second) - getPriority(first));
}

function buildClusterModel({ coordinate, members }: MarkerGroup): ClusterMarkerModel {
  const vehicleIds = members.map(({ vehicle }) => vehicle.id);
  return {
    type: 'cluster',
    key: `cluster:${vehicleIds.reduce((lowest, id) => (id < lowest ? id : lowest))}`,
    ...coordinate,
    vehicleIds,
    needsAttention: members.some(({ attentionReason }) => attentionReason !== null),
  };
}

/** The result is sorted by key, because reordering the map's children can crash Android. */
export function buildMarkers(
  snapshots: readonly VehicleSnapshot[],
  viewport: Viewport,
  selectedVehicleId: string | null,
): MarkerModel[] {
  const groups = clusterVehicles(snapshots, viewport, selectedVehicleId);
  const placements = placeLabels(
    buildLabelRequests(groups, viewport.zoom, selectedVehicleId),
    groups.map(({ coordinate }) => projectCoordinate(coordinate, viewport.zoom)),
  );
  return groups
    .map((group): MarkerModel => {
      const member = getSoleMember(group);
      if (!member) {
        return buildClusterModel(group);
      }
      const { id } = member.vehicle;
      const labelPlacement = placements.get(id) ?? null;
      return {
        type: 'vehicle',
        key: id,
        vehicleId: id,
        status: member.status,
        label: getMarkerLabel(member),
        isLabelCritical: isLabelCritical(member),
        labelPlacement,
      };
    })
    .sort((first, second) => (first.key < second.key ? -1 : 1));
}
