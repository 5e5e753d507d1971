import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { Badge } from '../../components/Badge';
import type { AlertStatus } from '../../services/types';
import { ALERT_STATUS_STYLES } from './alertStyles';

interface AlertStatusBadgeProps {
  status: AlertStatus;
  isPending: boolean;
}

export function AlertStatusBadge({ status, isPending }: AlertStatusBadgeProps) {
  return isPending ? (
    <Badge label="Pending" icon={CloudUpload} />
  ) : (
    <Badge {...ALERT_STATUS_STYLES[status]} />
  );
}
