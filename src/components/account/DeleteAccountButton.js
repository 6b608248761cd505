import { useNavigation } from '@react-navigation/native';
import { ACCOUNT_DELETION_SUMMARY } from '../../config/accountDeletion.js';
import { useDeleteAccount } from '../../hooks/useDeleteAccount.js';
import DestructiveButton from '../common/DestructiveButton.js';

const CONFIRMATION = {
  title: 'Delete your account?',
  message: ACCOUNT_DELETION_SUMMARY,
  confirmLabel: 'Delete account',
};

// The DeleteAccount screen collects the input that resolves these errors.
const MISSING_INPUT_ERROR_CODES = ['recent-sign-in-required', 'sole-manager'];

export default function DeleteAccountButton() {
  const navigation = useNavigation();
  const deleteAccount = useDeleteAccount();

  async function handleConfirm() {
    try {
      await deleteAccount();
    } catch (error) {
      if (!MISSING_INPUT_ERROR_CODES.includes(error.code)) throw error;
      navigation.navigate('DeleteAccount');
    }
  }

  return (
    <DestructiveButton
      label="Delete account"
      confirmation={CONFIRMATION}
      onConfirm={handleConfirm}
    />
  );
}
