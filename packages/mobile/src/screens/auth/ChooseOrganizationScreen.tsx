import Building2 from 'lucide-react-native/icons/building-2';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useSessionManager } from '../../hooks/useSessionManager';
import type { Organization } from '../../services/types';
import { spacing } from '../../theme';
import { OrganizationList } from './OrganizationList';
import { useSignOut } from './useSignOut';

interface ChooseOrganizationScreenProps {
  organizations: Organization[];
  lastUsedOrganizationId: string | null;
  removedOrganization?: Organization;
}

/** Shown while no organization is open: after signing in, or after a removal. */
export function ChooseOrganizationScreen({
  organizations,
  lastUsedOrganizationId,
  removedOrganization,
}: ChooseOrganizationScreenProps) {
  const sessionManager = useSessionManager();
  const { requestSignOut, warningDialogProps } = useSignOut();
  const hasOrganizations = organizations.length > 0;
  const isAccessRemoved = removedOrganization !== undefined || !hasOrganizations;
  const removalMessage = removedOrganization
    ? `You’re no longer a member of ${removedOrganization.name}, and its data has been erased from this phone. Ask its administrator if you need access again.`
    : 'Your account doesn’t belong to any organization. Ask your administrator to invite you.';

  // The stored memberships can be out of date after a restart.
  useEffect(() => void sessionManager.refreshAccount(), [sessionManager]);

  return (
    <Screen hasBottomInset>
      <ScrollView>
        <View style={styles.heading}>
          <IconTile
            icon={isAccessRemoved ? ShieldOff : Building2}
            tone={isAccessRemoved ? 'critical' : 'accent'}
            size={64}
          />
          <AppText role="heading" aria-level={1} variant="largeTitle" style={styles.title}>
            {isAccessRemoved ? 'Access removed' : 'Choose an organization'}
          </AppText>
          <AppText color="textSecondary">
            {isAccessRemoved ? removalMessage : 'You can switch at any time from the menu.'}
          </AppText>
        </View>
        {isAccessRemoved && hasOrganizations && <SectionHeader title="Your other organizations" />}
        <OrganizationList
          organizations={[
            ...organizations.filter(({ id }) => id === lastUsedOrganizationId),
            ...organizations.filter(({ id }) => id !== lastUsedOrganizationId),
          ]}
          onSelect={organizationId => void sessionManager.selectOrganization(organizationId)}
        />
      </ScrollView>
      <View style={styles.actions}>
        {!hasOrganizations && (
          <Button
            variant="secondary"
            label="Check again"
            onPress={() => void sessionManager.refreshAccount()}
          />
        )}
        <Button variant="plain" label="Sign out" onPress={requestSignOut} />
      </View>
      <ConfirmDialog {...warningDialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: 56,
    paddingBottom: spacing.lg,
  },
  title: { marginTop: spacing.lg },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
