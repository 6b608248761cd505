export function createAccountDependencies() {
  return {};
}
