import SearchX from 'lucide-react-native/icons/search-x';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RefreshableList } from '../../components/RefreshableList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SetupState } from '../../components/SetupState';
import { formatVehicleCount, VEHICLE_NOUNS } from '../../helpers/wording';
import { useMode } from '../../hooks/useMode';
import { useSearchResults } from '../../hooks/useSearchResults';
import { useSites } from '../../hooks/useSites';
import type { RootScreenProps } from '../../navigation/types';
import type { Site } from '../../services/types';
import { spacing } from '../../theme';

const SITE_FILTERS = {
  all: () => true,
  withVehicles: (site: Site) => site.vehicleIds.length > 0,
  withoutVehicles: (site: Site) => site.vehicleIds.length === 0,
};

const getSearchableText = (site: Site): string => `${site.name} ${site.address}`;

export function SitesScreen({ navigation }: RootScreenProps<'Sites'>) {
  const { mode } = useMode();
  const sitesQuery = useSites();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<keyof typeof SITE_FILTERS>('all');
  const sites = useSearchResults(sitesQuery.data, searchText, getSearchableText).filter(
    SITE_FILTERS[filter],
  );
  const hasSites = sitesQuery.data?.length !== 0;
  const filterOptions = [
    { value: 'all', label: 'All' },
    { value: 'withVehicles', label: `With ${VEHICLE_NOUNS[mode].plural}` },
    { value: 'withoutVehicles', label: `Without ${VEHICLE_NOUNS[mode].plural}` },
  ] as const;

  const clearFilters = () => {
    setSearchText('');
    setFilter('all');
  };

  const renderSite = ({ item: site }: { item: Site }) => {
    const tone = site.vehicleIds.length > 0 ? 'accent' : 'neutral';
    return (
      <ListRow
        title={site.name}
        subtitle={site.address}
        leading={<IconTile icon={Warehouse} tone={tone} />}
        trailing={<Badge label={formatVehicleCount(site.vehicleIds.length, mode)} tone={tone} />}
        onPress={() => navigation.navigate('SiteDetail', { siteId: site.id })}
      />
    );
  };

  return (
    <Screen>
      <ScreenHeader title="Sites" />
      {hasSites && (
        <>
          <View style={styles.search}>
            <SearchField
              placeholder="Search sites"
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
          <ChipRow>
            {filterOptions.map(({ value, label }) => (
              <Chip
                key={value}
                role="radio"
                label={label}
                isSelected={value === filter}
                onPress={() => setFilter(value)}
              />
            ))}
          </ChipRow>
        </>
      )}
      <QueryBoundary query={sitesQuery} subject="sites">
        {() => (
          <RefreshableList
            scrollResetKey={[searchText, filter].join()}
            data={sites}
            keyExtractor={site => site.id}
            renderItem={renderSite}
            onRefresh={sitesQuery.refetch}
            emptyState={
              hasSites ? (
                <EmptyState
                  icon={SearchX}
                  title="No sites match"
                  message="Try another search or filter."
                  action={{ label: 'Show all sites', onPress: clearFilters }}
                />
              ) : (
                <SetupState
                  icon={Warehouse}
                  title="No sites yet"
                  adminMessage="Add depots and yards in the web console."
                />
              )
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
