export function createIdentityProvider() {
  return {};
}
