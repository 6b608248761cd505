export function createDevAccountDependencies() {
  return {};
}
