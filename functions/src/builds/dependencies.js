export function createBuildDependencies() {
  return {};
}
