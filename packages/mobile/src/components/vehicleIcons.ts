import type { LucideIcon } from 'lucide-react-native';
import Bus from 'lucide-react-native/icons/bus';
import Truck from 'lucide-react-native/icons/truck';

import type { Vehicle } from '../services/types';

export const VEHICLE_ICONS: Record<Vehicle['mode'], LucideIcon> = { fleet: Truck, school: Bus };
