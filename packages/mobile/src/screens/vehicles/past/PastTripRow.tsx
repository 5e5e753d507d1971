import { useNavigation } from '@react-navigation/native';
import RouteIcon from 'lucide-react-native/icons/route';
import { memo } from 'react';

import { Badge } from '../../../components/Badge';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RouteBadge } from '../../../components/RouteBadge';
import type { Status } from '../../../components/TimeStatus';
import { getPunctuality } from '../../../helpers/punctuality';
import { joinDetails } from '../../../helpers/wording';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRoute } from '../../../hooks/useRoute';
import type { TripSummary } from '../../../services/types';
import { ENDED_EARLY_STATUS, getTripName } from '../runs';

interface PastTripRowProps {
  trip: TripSummary;
}

function getTripStatus(trip: TripSummary): Status | null {
  if (trip.state === 'cancelled') {
    return ENDED_EARLY_STATUS;
  }
  return trip.delaySeconds === null ? null : getPunctuality(trip.delaySeconds);
}

export const PastTripRow = memo(function PastTripRow({ trip }: PastTripRowProps) {
  const navigation = useNavigation();
  const { formatDistance, formatTimeRange } = useFormatters();
  const route = useRoute(trip.routeId);
  const status = getTripStatus(trip);
  return (
    <ListRow
      title={getTripName(trip)}
      subtitle={joinDetails(
        formatTimeRange(trip.startedAt, trip.endedAt ?? trip.startedAt),
        formatDistance(trip.distanceMeters),
      )}
      leading={route ? <RouteBadge route={route} isLarge isMuted /> : <IconTile icon={RouteIcon} />}
      trailing={status && <Badge label={status.label} tone={status.tone} />}
      onPress={() => navigation.navigate('PastTrip', { tripId: trip.id })}
    />
  );
});
