/** Resolves with null if the Auth `request` fails because its user does not exist. */
export async function ignoreMissingUser(request) {
  try {
    return await request;
  } catch (error) {
    if (error.code === 'auth/user-not-found') return null;
    throw error;
  }
}
