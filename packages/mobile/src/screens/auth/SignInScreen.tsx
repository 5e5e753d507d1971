import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { FormScrollView } from '../../components/FormScrollView';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { getErrorMessage, getMessageForCode } from '../../helpers/getErrorMessage';
import { useSessionManager } from '../../hooks/useSessionManager';
import { hasErrorCode } from '../../services/api/ApiError';
import type { SessionEndReason } from '../../services/session/Authenticator';
import { spacing } from '../../theme';
import { ForgotPasswordButton } from './ForgotPasswordButton';

// With a message, and room for the system bars.
const FORM_HEIGHT = 620;

interface Credentials {
  email: string;
  password: string;
}

const credentialsSchema = Joi.object<Credentials>({
  email: Joi.string()
    .trim()
    .pattern(/^\S+@\S+$/)
    .messages({
      'string.empty': 'Enter your e-mail.',
      'string.pattern.base': 'Enter an e-mail such as name@example.org.',
    }),
  password: Joi.string().messages({ 'string.empty': 'Enter your password.' }),
});

interface SignInScreenProps {
  endReason?: SessionEndReason;
  initialEmail?: string;
}

export function SignInScreen({ endReason, initialEmail = '' }: SignInScreenProps) {
  const sessionManager = useSessionManager();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [signInError, setSignInError] = useState<unknown>(null);
  const { control, handleSubmit, setFocus, formState } = useForm<Credentials>({
    resolver: joiResolver(credentialsSchema),
    defaultValues: { email: initialEmail, password: '' },
  });

  // Centring the form would move the fields whenever a message appears.
  const paddingTop = Math.max(spacing.xl, (useWindowDimensions().height - FORM_HEIGHT) / 2);

  const submitForm = handleSubmit(async ({ email, password }) => {
    setSignInError(null);
    await sessionManager.signIn(email, password).catch(setSignInError);
  });
  const signIn = () => {
    if (!formState.isSubmitting) {
      void submitForm();
    }
  };

  return (
    <Screen hasBottomInset>
      <FormScrollView contentStyle={[styles.content, { paddingTop }]}>
        <BrandMark />
        <View style={styles.heading}>
          <AppText role="heading" aria-level={1} variant="largeTitle">
            Sign in to Waybell
          </AppText>
          <AppText color="textSecondary">Use your web console account.</AppText>
        </View>
        {endReason === 'expired' && !formState.isSubmitted && (
          <Notice tone="accent" message="Your session has expired. Sign in again to continue." />
        )}
        {endReason === 'disabled' && !formState.isSubmitted && (
          <Notice tone="critical" message={getMessageForCode('account_disabled')} />
        )}
        <FormField
          control={control}
          name="email"
          label="E-mail"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormField
          control={control}
          name="password"
          label="Password"
          secureTextEntry={!isPasswordVisible}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="current-password"
          enterKeyHint="go"
          isInvalid={hasErrorCode(signInError, 'bad_credentials') || undefined}
          onSubmitEditing={signIn}
          trailing={
            <IconButton
              icon={isPasswordVisible ? EyeOff : Eye}
              color="textSecondary"
              label={isPasswordVisible ? 'Hide password' : 'Show password'}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />
        {signInError !== null && <Notice tone="critical" message={getErrorMessage(signInError)} />}
        <View style={styles.actions}>
          <Button label="Sign in" isLoading={formState.isSubmitting} onPress={signIn} />
          <ForgotPasswordButton />
        </View>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl },
  heading: { gap: spacing.xs, marginVertical: spacing.sm },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
