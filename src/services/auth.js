import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';
import { createFieldError } from '../../domain/errors.js';

const WRONG_PASSWORD_CODES = ['auth/invalid-credential', 'auth/wrong-password'];

function createProviderCredential({ providerId, idToken, rawNonce }) {
  return new OAuthProvider(providerId).credential({ idToken, rawNonce });
}

export function createAuthService(auth) {
  // Auth announces a new user before a name can be attached to it, so the name that came with the
  // latest sign-in is kept here until the profile document is created.
  let pendingDisplayName = null;

  async function createAccount({ displayName, email, password }) {
    pendingDisplayName = displayName;
    await createUserWithEmailAndPassword(auth, email, password);
  }

  function signIn({ email, password }) {
    pendingDisplayName = null;
    return signInWithEmailAndPassword(auth, email, password);
  }

  function signInWithIdentity(identity, displayName) {
    pendingDisplayName = displayName;
    return signInWithCredential(auth, createProviderCredential(identity));
  }

  async function reauthenticateWithPassword(currentPassword) {
    const credential = EmailAuthProvider.credential(auth.currentUser.email, currentPassword);
    try {
      await reauthenticateWithCredential(auth.currentUser, credential);
    } catch (error) {
      if (!WRONG_PASSWORD_CODES.includes(error.code)) throw error;
      throw createFieldError('currentPassword', 'That isn’t your current password.');
    }
  }

  async function changePassword({ currentPassword, newPassword }) {
    await reauthenticateWithPassword(currentPassword);
    await updatePassword(auth.currentUser, newPassword);
  }

  function getCurrentUser() {
    if (!auth.currentUser) return null;
    const { uid, email, displayName, providerData } = auth.currentUser;
    return {
      id: uid,
      email: email ?? '',
      displayName: pendingDisplayName || displayName,
      providerIds: providerData.map(({ providerId }) => providerId),
    };
  }

  return {
    createAccount,
    signIn,
    signInWithIdentity,
    reauthenticateWithPassword,
    changePassword,
    getCurrentUser,
    subscribeToUserId: (onChange) =>
      onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null)),
    signInWithCustomToken: (customToken) => signInWithCustomToken(auth, customToken),
    reauthenticateWithIdentity: (identity) =>
      reauthenticateWithCredential(auth.currentUser, createProviderCredential(identity)),
    sendPasswordReset: (email) => sendPasswordResetEmail(auth, email),
    signOut: () => signOut(auth),
  };
}
