export function createFakeIdentityProvider() {
  return {};
}
