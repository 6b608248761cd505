import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../config/errorMessages.js';
import { PROVIDER_DETAILS } from '../../config/identityProviders.js';
import { useAssertOnline } from '../../hooks/useOnlineAction.js';
import { useServices } from '../../hooks/useServices.js';
import { signInWithPlatformAccount } from '../../services/platformSignIn.js';
import { SPACING } from '../../theme/metrics.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Divider from '../common/Divider.js';
import Notice from '../common/Notice.js';

export default function PlatformSignIn() {
  const services = useServices();
  const assertOnline = useAssertOnline();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const { label, icon } = PROVIDER_DETAILS[services.identityProvider.platformProviderId];

  async function handlePress() {
    setErrorMessage(null);
    setIsSigningIn(true);
    try {
      assertOnline();
      await signInWithPlatformAccount(services);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsSigningIn(false);
    }
  }

  return (
    <>
      <View style={styles.separator}>
        <Divider style={styles.line} />
        <AppText variant="secondary">or</AppText>
        <Divider style={styles.line} />
      </View>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={`Continue with ${label}`}
        icon={icon}
        variant="secondary"
        isLoading={isSigningIn}
        onPress={handlePress}
      />
    </>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  line: { flex: 1 },
});
