import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

export function createAuthService(auth) {
  // Auth announces a new user before a name can be attached to it, so the name is kept here until
  // the profile document is created.
  const displayNamesByEmail = new Map();

  async function createAccount({ displayName, email, password }) {
    displayNamesByEmail.set(email.toLowerCase(), displayName);
    await createUserWithEmailAndPassword(auth, email, password);
  }

  function getCurrentUser() {
    if (!auth.currentUser) return null;
    const { uid, email, displayName } = auth.currentUser;
    return {
      id: uid,
      email: email ?? '',
      displayName: displayNamesByEmail.get(email) ?? displayName,
    };
  }

  return {
    createAccount,
    getCurrentUser,
    subscribeToUserId: (onChange) =>
      onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null)),
    signIn: ({ email, password }) => signInWithEmailAndPassword(auth, email, password),
    sendPasswordReset: (email) => sendPasswordResetEmail(auth, email),
    signOut: () => signOut(auth),
  };
}
