import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';
import { PASSWORD_PROVIDER_ID } from '../../../domain/identityProviders.js';
import AppearanceRow from '../../components/account/AppearanceRow.js';
import DeleteAccountButton from '../../components/account/DeleteAccountButton.js';
import ProfileSettings from '../../components/account/ProfileSettings.js';
import SignOutButton from '../../components/account/SignOutButton.js';
import AppText from '../../components/common/AppText.js';
import IconBox from '../../components/common/IconBox.js';
import ListRow from '../../components/common/ListRow.js';
import RowGroup from '../../components/common/RowGroup.js';
import Screen from '../../components/common/Screen.js';
import ScrollContent from '../../components/common/ScrollContent.js';
import SectionHeader from '../../components/common/SectionHeader.js';
import StateMessage from '../../components/common/StateMessage.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useProviderIds } from '../../hooks/useProviderIds.js';
import { SPACING } from '../../theme/metrics.js';

export default function AccountScreen({ navigation }) {
  const hasPassword = useProviderIds().includes(PASSWORD_PROVIDER_ID);
  // The rules deny users their own profile only once their account's deletion has begun.
  const isBeingDeleted = useProfile().errorCode === 'permission-denied';

  return (
    <Screen title="Account">
      <ScrollContent>
        {isBeingDeleted ? (
          <StateMessage
            icon="trash-outline"
            tone="neutral"
            title="This account is being deleted"
            message="Signing out removes what’s left on this device."
          />
        ) : (
          <>
            <ProfileSettings />
            <SectionHeader title="Settings" />
            <RowGroup>
              <AppearanceRow />
              {hasPassword && (
                <ListRow
                  title="Change password"
                  leading={<IconBox icon="key-outline" tone="neutral" />}
                  hasChevron
                  onPress={() => navigation.navigate('ChangePassword')}
                />
              )}
            </RowGroup>
          </>
        )}
        <View style={styles.footer}>
          <SignOutButton />
          <DeleteAccountButton />
          <AppText variant="caption" isCentered>
            Milepost {Constants.expoConfig?.version}
          </AppText>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACING.gap, marginTop: SPACING.gap } });
