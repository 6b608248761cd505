export function createDevPushDependencies() {
  return {};
}
