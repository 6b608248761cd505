import { createFakeServerPushGateway } from './fakeServerPushGateway.js';

export function createDevPushDependencies(database) {
  return { pushGateway: createFakeServerPushGateway(database) };
}
