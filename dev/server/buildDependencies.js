export function createDevBuildDependencies() {
  return {};
}
