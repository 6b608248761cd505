import { StyleSheet } from 'react-native';
import { extractInviteCode, INVITE_CODE_LENGTH } from '../../../domain/invites.js';
import { FONTS } from '../../theme/typography.js';
import { useFormField } from '../forms/FieldFrame.js';
import TextField from '../forms/TextField.js';

/** A pasted invite link, or a message that holds one, is reduced to its code. */
export default function InviteCodeField({ autoFocus }) {
  const { setValue } = useFormField('code');

  return (
    <TextField
      name="code"
      label="Invite code"
      hint={`${INVITE_CODE_LENGTH} letters and digits. You can also paste the link.`}
      autoCapitalize="characters"
      autoCorrect={false}
      autoFocus={autoFocus}
      submitsForm
      onChangeText={(text) => setValue(extractInviteCode(text))}
      style={styles.code}
    />
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.semibold, fontSize: 22, letterSpacing: 4 },
});
