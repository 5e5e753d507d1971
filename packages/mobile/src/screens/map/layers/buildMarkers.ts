import { projectCoordinate, type Viewport } from '../../../components/map/projection';
import type { VehicleStatus } from '../../../services/types';
import type { VehicleSnapshot } from '../fleet/snapshots';
import { clusterVehicles, type MarkerGroup } from './clusterVehicles';
import { getMarkerLabel, isCritical } from './markerLabel';
import { type LabelPlacement, type LabelRequest, placeLabels } from './placeLabels';

const MAX_LABELLED_CLUSTER_SIZE = 3;

interface VehicleMarkerModel {
  type: 'vehicle';
  key: string;
  vehicleId: string;
  status: VehicleStatus;
  label: string;
  isCritical: boolean;
  labelPlacement: LabelPlacement | null;
}

export interface ClusterMarkerModel {
  type: 'cluster';
  key: string;
  lat: number;
  lng: number;
  vehicleIds: string[];
  needsAttention: boolean;
  label: { text: string; placement: LabelPlacement } | null;
}

type MarkerModel = VehicleMarkerModel | ClusterMarkerModel;

function getSoleMember({ members }: MarkerGroup): VehicleSnapshot | undefined {
  return members.length === 1 ? members[0] : undefined;
}

/** A small cluster takes the label of a late or SOS member, which it would otherwise hide. */
function getLabelledMember(group: MarkerGroup): VehicleSnapshot | undefined {
  if (group.members.length > MAX_LABELLED_CLUSTER_SIZE) {
    return undefined;
  }
  return (
    getSoleMember(group) ??
    group.members.find(({ attentionReason }) => attentionReason === 'sos') ??
    group.members.find(isCritical)
  );
}

/** The selected vehicle comes first, then those that need attention. */
function buildLabelRequests(groups: MarkerGroup[], zoom: number, selectedId: string | null) {
  const requests: (LabelRequest & { priority: number })[] = [];
  for (const group of groups) {
    const member = getLabelledMember(group);
    if (member) {
      const isSelected = member.vehicle.id === selectedId;
      const isOffline = member.status === 'offline';
      requests.push({
        id: member.vehicle.id,
        text: getMarkerLabel(member),
        point: projectCoordinate(group.coordinate, zoom),
        isRequired: isSelected || isOffline || isCritical(member),
        priority: isSelected ? 2 : Number(isOffline || member.attentionReason !== null),
      });
    }
  }
  return requests.sort((first, second) => second.priority - first.priority);
}

function buildClusterModel(
  group: MarkerGroup,
  placements: Map<string, LabelPlacement>,
): ClusterMarkerModel {
  const { coordinate, members } = group;
  const labelledMember = getLabelledMember(group);
  const placement = labelledMember && placements.get(labelledMember.vehicle.id);
  const vehicleIds = members.map(({ vehicle }) => vehicle.id);
  return {
    type: 'cluster',
    key: `cluster:${vehicleIds.reduce((lowest, id) => (id < lowest ? id : lowest))}`,
    ...coordinate,
    vehicleIds,
    needsAttention: members.some(({ attentionReason }) => attentionReason !== null),
    label: placement ? { text: getMarkerLabel(labelledMember), placement } : null,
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
        return buildClusterModel(group, placements);
      }
      const { id } = member.vehicle;
      const labelPlacement = placements.get(id) ?? null;
      return {
        type: 'vehicle',
        key: id,
        vehicleId: id,
        status: member.status,
        label: getMarkerLabel(member),
        isCritical: isCritical(member),
        labelPlacement,
      };
    })
    .sort((first, second) => (first.key < second.key ? -1 : 1));
}
