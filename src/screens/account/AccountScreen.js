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
import { useProviderIds } from '../../hooks/useProviderIds.js';
import { SPACING } from '../../theme/metrics.js';

export default function AccountScreen({ navigation }) {
  const hasPassword = useProviderIds().includes(PASSWORD_PROVIDER_ID);

  return (
    <Screen title="Account">
      <ScrollContent>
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
