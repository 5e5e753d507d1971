import { createSearchMatcher, normalizeSearchText } from '../../../helpers/search';
import type { Route, Vehicle } from '../../../services/types';
import type { VehicleSnapshot } from '../fleet/snapshots';

/**
 * Returns a search over labels, plates, drivers and route names, with label matches first. It
 * normalizes each distinct text once, not on every keystroke.
 */
export function createVehicleSearch(routesById: ReadonlyMap<string, Route>) {
  const normalizedTexts = new Map<string, string>();

  function getNormalizedText(text: string): string {
    let normalizedText = normalizedTexts.get(text);
    if (normalizedText === undefined) {
      const words = normalizeSearchText(text);
      // The second form lets "ut77b" find the plate "UT 77-B".
      normalizedText = `${words} ${words.replace(/[\s-]/g, '')}`;
      normalizedTexts.set(text, normalizedText);
    }
    return normalizedText;
  }

  return function searchVehicles(snapshots: readonly VehicleSnapshot[], searchText: string) {
    const matchesNormalizedText = createSearchMatcher(searchText);
    const isMatch = (text: string | null | undefined) =>
      text && matchesNormalizedText(getNormalizedText(text));
    const matchesDetails = ({ plate, driverName, routeId }: Vehicle) =>
      isMatch(plate) || isMatch(driverName) || isMatch(routeId && routesById.get(routeId)?.name);

    const labelMatches: VehicleSnapshot[] = [];
    const detailMatches: VehicleSnapshot[] = [];
    for (const snapshot of snapshots) {
      if (isMatch(snapshot.vehicle.label)) {
        labelMatches.push(snapshot);
      } else if (matchesDetails(snapshot.vehicle)) {
        detailMatches.push(snapshot);
      }
    }
    return [...labelMatches, ...detailMatches];
  };
}
