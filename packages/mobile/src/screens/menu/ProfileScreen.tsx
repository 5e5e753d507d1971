import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { FormScrollView } from '../../components/FormScrollView';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextField } from '../../components/TextField';
import { useApi } from '../../hooks/useApi';
import { useMe } from '../../hooks/useMe';
import { useSessionManager } from '../../hooks/useSessionManager';
import { readData } from '../../services/api/readData';
import { profileSchema } from './formSchemas';
import { ProfilePhotoEditor } from './ProfilePhotoEditor';
import { UnsavedChangesDialog } from './UnsavedChangesDialog';
import { useEditForm } from './useEditForm';

export function ProfileScreen() {
  const api = useApi();
  const me = useMe();
  const sessionManager = useSessionManager();
  const form = useEditForm({
    schema: profileSchema,
    savedValues: { name: me.name, phone: me.phone ?? '' },
    saveValues: async body => {
      const { id, name, phone } = await readData(api.PATCH('/me', { body }));
      sessionManager.updateMe(id, { name, phone });
    },
    successMessage: 'Profile saved',
  });

  return (
    <Screen hasBottomInset>
      <ScreenHeader title="Profile" />
      <FormScrollView>
        <ProfilePhotoEditor />
        <FormField
          control={form.control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <FormField
          control={form.control}
          name="phone"
          label="Phone"
          placeholder="Optional"
          inputMode="tel"
          autoComplete="tel"
          enterKeyHint="done"
          onSubmitEditing={form.saveForm}
        />
        <TextField label="E-mail" value={me.email} readOnly hint="You sign in with this address." />
        {form.errorMessage !== null && <Notice tone="critical" message={form.errorMessage} />}
        <Button label="Save" isLoading={form.isSaving} onPress={form.saveForm} />
      </FormScrollView>
      <UnsavedChangesDialog hasUnsavedChanges={form.isDirty} />
    </Screen>
  );
}
