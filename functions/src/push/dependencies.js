export function createPushDependencies() {
  return {};
}
