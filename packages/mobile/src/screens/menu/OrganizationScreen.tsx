import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Lock from 'lucide-react-native/icons/lock';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { FormScrollView } from '../../components/FormScrollView';
import { Notice } from '../../components/Notice';
import { OrganizationLogo } from '../../components/OrganizationLogo';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { joinDetails } from '../../helpers/wording';
import { useAccount } from '../../hooks/useAccount';
import { useApi } from '../../hooks/useApi';
import { useOrganization } from '../../hooks/useOrganization';
import { useSessionManager } from '../../hooks/useSessionManager';
import type { RootScreenProps } from '../../navigation/types';
import { readData } from '../../services/api/readData';
import { spacing } from '../../theme';
import { formatModes, ROLE_NAMES } from '../auth/organizationWording';
import { organizationSchema } from './formSchemas';
import { UnsavedChangesDialog } from './UnsavedChangesDialog';
import { useEditForm } from './useEditForm';

export function OrganizationScreen({ navigation }: RootScreenProps<'Organization'>) {
  const api = useApi();
  const sessionManager = useSessionManager();
  const canSwitch = useAccount().organizations.length > 1;
  const { name, contactPhone, logoText, role, modes } = useOrganization();
  const isAdmin = role === 'admin';
  const form = useEditForm({
    schema: organizationSchema,
    savedValues: { name, contactPhone: contactPhone ?? '', logoText },
    saveValues: async body => {
      sessionManager.updateOrganization(await readData(api.PATCH('/org', { body })));
    },
    successMessage: 'Organization saved',
  });
  const typedLogoText = useWatch({ control: form.control, name: 'logoText' });
  const fieldProps = { control: form.control, readOnly: !isAdmin };
  const placeholder = isAdmin ? 'Optional' : 'Not set';

  return (
    <Screen hasBottomInset>
      <ScreenHeader title="Organization" />
      <FormScrollView>
        <View style={styles.identity}>
          <OrganizationLogo name={name} logoText={typedLogoText} size={80} />
          <AppText variant="footnote" color="textSecondary" align="center">
            {joinDetails(ROLE_NAMES[role], formatModes(modes))}
          </AppText>
        </View>
        <FormField
          {...fieldProps}
          name="name"
          label="Name"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('contactPhone')}
        />
        <FormField
          {...fieldProps}
          name="contactPhone"
          label="Contact phone"
          placeholder={placeholder}
          inputMode="tel"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('logoText')}
        />
        <FormField
          {...fieldProps}
          name="logoText"
          label="Logo text"
          placeholder={placeholder}
          hint={isAdmin ? 'Up to 4 characters, shown in the logo above.' : undefined}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={isAdmin ? form.saveForm : undefined}
        />
        {form.errorMessage !== null && <Notice tone="critical" message={form.errorMessage} />}
        {isAdmin ? (
          <Button label="Save" isLoading={form.isSaving} onPress={form.saveForm} />
        ) : (
          <Notice icon={Lock} message="Only an administrator can change these details." />
        )}
        {canSwitch && (
          <Button
            variant="secondary"
            icon={ArrowLeftRight}
            label="Switch organization"
            // Replacing this screen makes unsaved changes ask first. A switch would discard them.
            onPress={() => navigation.replace('OrganizationPicker')}
          />
        )}
      </FormScrollView>
      <UnsavedChangesDialog hasUnsavedChanges={isAdmin && form.isDirty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.md },
});
