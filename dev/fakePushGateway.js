export function createFakePushGateway() {
  return {};
}
