import LogOut from 'lucide-react-native/icons/log-out';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { usePendingAlertActionCount } from '../alerts/usePendingAlertActionCount';
import { useSignOut } from '../auth/useSignOut';

export function SignOutRow() {
  const { requestSignOut, warningDialogProps } = useSignOut(usePendingAlertActionCount());
  return (
    <>
      <ListRow
        title="Sign out"
        titleColor="critical"
        leading={<IconTile icon={LogOut} tone="critical" />}
        hasChevron={false}
        onPress={requestSignOut}
      />
      <ConfirmDialog {...warningDialogProps} />
    </>
  );
}
