import type { LucideIcon } from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import School from 'lucide-react-native/icons/school';
import Warehouse from 'lucide-react-native/icons/warehouse';

import type { StopKind } from '../../services/types';
import type { Tone } from '../../theme';

export const STOP_KINDS: readonly StopKind[] = ['school', 'depot', 'pickup', 'other'];

export const STOP_KIND_STYLES: Record<
  StopKind,
  { label: string; pluralLabel: string; icon: LucideIcon; tone: Tone }
> = {
  school: { label: 'School', pluralLabel: 'Schools', icon: School, tone: 'accent' },
  depot: { label: 'Depot', pluralLabel: 'Depots', icon: Warehouse, tone: 'caution' },
  pickup: { label: 'Pickup', pluralLabel: 'Pickups', icon: MapPin, tone: 'neutral' },
  other: { label: 'Stop', pluralLabel: 'Other', icon: CircleDot, tone: 'neutral' },
};
