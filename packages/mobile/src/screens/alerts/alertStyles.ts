import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import FileClock from 'lucide-react-native/icons/file-clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Lock from 'lucide-react-native/icons/lock';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Signpost from 'lucide-react-native/icons/signpost';
import Siren from 'lucide-react-native/icons/siren';
import Users from 'lucide-react-native/icons/users';

import type { Alert, AlertStatus } from '../../services/types';
import type { Tone } from '../../theme';

export const ALERT_TYPE_STYLES: Record<Alert['type'], { icon: LucideIcon; tone: Tone }> = {
  sos: { icon: Siren, tone: 'critical' },
  student_not_alighted: { icon: Users, tone: 'critical' },
  overspeed: { icon: Gauge, tone: 'critical' },
  signal_lost: { icon: RadioTower, tone: 'caution' },
  off_route: { icon: Signpost, tone: 'caution' },
  running_late: { icon: Clock, tone: 'caution' },
  trip_not_started: { icon: CalendarX, tone: 'caution' },
  document_expiry: { icon: FileClock, tone: 'caution' },
  login_locked: { icon: Lock, tone: 'neutral' },
};

export const ALERT_STATUS_STYLES: Record<AlertStatus, { label: string; tone: Tone }> = {
  open: { label: 'Open', tone: 'critical' },
  acknowledged: { label: 'Acknowledged', tone: 'caution' },
  resolved: { label: 'Resolved', tone: 'positive' },
};
