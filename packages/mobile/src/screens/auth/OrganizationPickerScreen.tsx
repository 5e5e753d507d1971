import { ScrollView } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAccount } from '../../hooks/useAccount';
import { useOrganization } from '../../hooks/useOrganization';
import { useSessionManager } from '../../hooks/useSessionManager';
import type { RootScreenProps } from '../../navigation/types';
import { OrganizationList } from './OrganizationList';

/** Switches from the active organization to another. */
export function OrganizationPickerScreen({ navigation }: RootScreenProps<'OrganizationPicker'>) {
  const sessionManager = useSessionManager();
  const { organizations } = useAccount();
  const activeOrganizationId = useOrganization().id;

  const selectOrganization = (organizationId: string) => {
    if (organizationId === activeOrganizationId) {
      navigation.goBack();
    } else {
      void sessionManager.selectOrganization(organizationId);
    }
  };

  return (
    <Screen hasBottomInset>
      <ScreenHeader title="Switch organization" />
      <ScrollView>
        <OrganizationList
          organizations={organizations}
          activeOrganizationId={activeOrganizationId}
          onSelect={selectOrganization}
        />
      </ScrollView>
    </Screen>
  );
}
