import { useState } from 'react';
import { Linking } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { usePlatform } from '../../hooks/usePlatform';

/** Opens the web console's password reset page in the browser. */
export function ForgotPasswordButton() {
  const resetUrl = `${usePlatform().config.serverUrl}/console/password-reset/`;
  const [hasOpenFailed, setHasOpenFailed] = useState(false);

  return (
    <>
      <Button
        variant="plain"
        label="Forgot password"
        onPress={() => void Linking.openURL(resetUrl).catch(() => setHasOpenFailed(true))}
      />
      {hasOpenFailed && <Notice message={`Reset your password in the web console: ${resetUrl}`} />}
    </>
  );
}
