import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { AppMap, type AppMapHandle } from '../../../components/map/AppMap';
import { LabelMarker } from '../../../components/map/LabelMarker';
import type { MapPadding } from '../../../components/map/types';
import { VehicleMarker } from '../../../components/map/VehicleMarker';
import type { Coordinate } from '../../../helpers/distance';
import { VEHICLE_NOUNS } from '../../../helpers/wording';
import { useTrip } from '../../../hooks/tripQueries';
import type { VehicleProgress } from '../../../hooks/useVehicleProgress';
import type { Route, Vehicle } from '../../../services/types';
import { spacing } from '../../../theme';
import { getFollowCoordinates } from './mapGeometry';
import { TripLines } from './TripLines';

// Clears the vehicle's halo while it stands at the stop.
const STOP_LABEL_OFFSET = 24;

interface FollowingMapProps {
  vehicle: Vehicle;
  position: Coordinate;
  progress: VehicleProgress;
  route: Route | undefined;
  padding: MapPadding;
}

/** Keeps the vehicle centred with its next stop in view, until the user drags the map. */
export function FollowingMap({ vehicle, position, progress, route, padding }: FollowingMapProps) {
  const { trip, nextStop, status } = progress;
  const { lat, lng } = position;
  const mapRef = useRef<AppMapHandle>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const tripDetail = useTrip(trip?.id).data;
  const coordinates = useMemo(
    () => getFollowCoordinates({ lat, lng }, nextStop),
    [lat, lng, nextStop],
  );

  useEffect(() => {
    if (isFollowing) {
      mapRef.current?.fitCoordinates(coordinates);
    }
  }, [coordinates, isFollowing]);

  return (
    <>
      <AppMap
        ref={mapRef}
        accessibilityLabel={`Map following ${vehicle.label}`}
        initialCoordinates={coordinates}
        padding={padding}
        onPanDrag={() => setIsFollowing(false)}
      >
        <TripLines route={route} trip={tripDetail} nextStopIndex={trip?.nextStopIndex ?? null} />
        {nextStop && (
          <LabelMarker
            coordinate={nextStop}
            text={nextStop.name}
            offset={STOP_LABEL_OFFSET}
            placement={nextStop.lat < lat ? 'below' : 'above'}
          />
        )}
        <VehicleMarker
          coordinate={position}
          headingDeg={vehicle.headingDeg}
          status={status}
          accessibilityLabel={`${vehicle.label}, ${status}`}
          isSelected
        />
      </AppMap>
      {!isFollowing && (
        <IconButton
          icon={LocateFixed}
          variant="floating"
          color="accent"
          label={`Follow ${VEHICLE_NOUNS[vehicle.mode].singular}`}
          onPress={() => setIsFollowing(true)}
          style={[styles.followButton, { bottom: (padding.bottom ?? 0) + spacing.lg }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  followButton: { position: 'absolute', right: spacing.screen },
});
