import ListFilter from 'lucide-react-native/icons/list-filter';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/SearchField';
import { formatVehicleCount, VEHICLE_NOUNS } from '../../../helpers/wording';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useRoutesById } from '../../../hooks/useRoutesById';
import type { Mode } from '../../../services/types';
import { spacing } from '../../../theme';
import type { FilterStore } from '../fleet/filterStore';
import type { FleetSampler } from '../fleet/FleetSampler';
import { matchesFilter, type VehicleSnapshot } from '../fleet/snapshots';
import { buildListItems, buildSection } from './buildListItems';
import { createVehicleSearch } from './createVehicleSearch';
import { StudentSearchResult } from './StudentSearchResult';
import { VehicleList } from './VehicleList';

/** The server's limit for a student reference. */
const MAX_SEARCH_LENGTH = 64;

function getPlaceholder(vehicleCount: number, mode: Mode, isShort: boolean): string {
  const vehiclePlaceholder = `Search ${formatVehicleCount(vehicleCount, mode)}`;
  if (mode === 'fleet') {
    return vehiclePlaceholder;
  }
  return isShort ? 'Bus or student' : `${vehiclePlaceholder} or a student`;
}

interface VehicleSearchPanelProps {
  sampler: FleetSampler;
  filterStore: FilterStore;
  vehicleCount: number;
  typedText: string;
  onTypedTextChange: (text: string) => void;
  onSearchFocus: () => void;
  onVehiclePress: (vehicleId: string) => void;
}

export function VehicleSearchPanel({
  sampler,
  filterStore,
  vehicleCount,
  typedText,
  onTypedTextChange,
  onSearchFocus,
  onVehiclePress,
}: VehicleSearchPanelProps) {
  const filter = useStore(filterStore);
  const routesById = useRoutesById();
  const searchVehicles = useMemo(() => createVehicleSearch(routesById), [routesById]);
  const searchText = typedText.trim();
  const { mode } = filter;
  const nouns = VEHICLE_NOUNS[mode];
  const isLargeText = useIsLargeText();

  // A search ignores the chips, so that a vehicle is never reported missing because of them.
  const selectItems = useCallback(
    (snapshots: readonly VehicleSnapshot[]) => {
      if (searchText === '') {
        return buildListItems(snapshots.filter(snapshot => matchesFilter(snapshot, filter)));
      }
      const snapshotsOfMode = snapshots.filter(({ vehicle }) => vehicle.mode === filter.mode);
      const matches = searchVehicles(snapshotsOfMode, searchText);
      return buildSection(nouns.pluralTitle, matches);
    },
    [filter, nouns, searchText, searchVehicles],
  );

  const renderHeader = useCallback(
    (isEmpty: boolean) => {
      if (searchText !== '' && mode === 'school') {
        return (
          <StudentSearchResult
            studentRef={searchText}
            hasVehicleMatches={!isEmpty}
            onVehiclePress={onVehiclePress}
          />
        );
      }
      if (!isEmpty) {
        return null;
      }
      return searchText === '' ? (
        <EmptyState
          isCompact
          icon={ListFilter}
          title={`No ${nouns.plural} match`}
          message="Try another route or status."
          action={{
            label: 'Clear filters',
            onPress: () => filterStore.setState(filterStore.getInitialState()),
          }}
        />
      ) : (
        <EmptyState
          isCompact
          icon={SearchX}
          title={`No ${nouns.plural} match`}
          message="Search by name, plate, driver or route."
        />
      );
    },
    [filterStore, mode, nouns, onVehiclePress, searchText],
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder={getPlaceholder(vehicleCount, mode, isLargeText)}
          value={typedText}
          maxLength={MAX_SEARCH_LENGTH}
          onChangeText={onTypedTextChange}
          onFocus={onSearchFocus}
        />
      </View>
      <VehicleList
        sampler={sampler}
        selectItems={selectItems}
        renderHeader={renderHeader}
        onVehiclePress={onVehiclePress}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
});
