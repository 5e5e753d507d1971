import MapPin from 'lucide-react-native/icons/map-pin';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Inset } from '../../components/Inset';
import { PinMarker } from '../../components/map/PinMarker';
import { MapCard } from '../../components/MapCard';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RowList } from '../../components/RowList';
import { SectionHeader } from '../../components/SectionHeader';
import { VEHICLE_ICONS } from '../../components/vehicleIcons';
import { VehicleRow } from '../../components/VehicleRow';
import { getCoordinate } from '../../helpers/distance';
import { compareNames } from '../../helpers/sorting';
import { VEHICLE_NOUNS } from '../../helpers/wording';
import { useMode } from '../../hooks/useMode';
import { useRefresh } from '../../hooks/useRefresh';
import { useVehicles } from '../../hooks/useVehicles';
import type { Site, Vehicle } from '../../services/types';
import { useTheme } from '../../theme';

interface SiteDetailProps {
  site: Site;
}

export function SiteDetail({ site }: SiteDetailProps) {
  const { colors } = useTheme();
  const { mode } = useMode();
  const nouns = VEHICLE_NOUNS[mode];
  const refresh = useRefresh();
  const position = getCoordinate(site);
  const selectLabels = useCallback(
    (vehicles: Vehicle[]) => {
      const siteVehicleIds = new Set(site.vehicleIds);
      return vehicles
        .filter(({ id }) => siteVehicleIds.has(id))
        .map(({ id, label }) => ({ id, label }));
    },
    [site.vehicleIds],
  );
  const vehiclesQuery = useVehicles(selectLabels);
  const vehicles = [...(vehiclesQuery.data ?? [])].sort((first, second) =>
    compareNames(first.label, second.label),
  );

  const header = (
    <Inset>
      {position && (
        <MapCard label={`Map of ${site.name}`} coordinates={[position]}>
          <PinMarker
            coordinate={position}
            color={colors.brand}

            accessibilityLabel={site.name}
          />
        </MapCard>
      )}
      <Card>
        <Icon icon={MapPin} />
        <AppText
          selectable
          color={site.address ? 'textPrimary' : 'textSecondary'}
          style={styles.address}
        >
          {site.address || 'No address'}
        </AppText>
      </Card>
    </Inset>
  );

  return (
    <RowList header={header} onRefresh={refresh}>
      <QueryBoundary query={vehiclesQuery} subject={nouns.plural} isCompact>
        {() =>
          vehicles.length > 0 ? (
            <SectionHeader title={`Assigned ${nouns.plural}`} detail={String(vehicles.length)} />
          ) : (
            <EmptyState
              isCompact
              icon={VEHICLE_ICONS[mode]}
              title={`No ${nouns.plural} at this site`}
              message={`Assign ${nouns.plural} to it in the web console.`}
            />
          )
        }
      </QueryBoundary>
      {vehicles.map(({ id }) => (
        <VehicleRow key={id} vehicleId={id} />
      ))}
    </RowList>
  );
}

const styles = StyleSheet.create({
  address: { flex: 1 },
});
