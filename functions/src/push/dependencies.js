import { createApnsSender } from './apnsSender.js';
import { createFcmSender } from './fcmSender.js';
import { createServerPushGateway } from './pushGateway.js';
import { readApnsSettings } from './settings.js';

// Most functions never push, so the libraries stay out of their cold start.
async function loadFcmSender() {
  const { getMessaging } = await import('firebase-admin/messaging');
  return createFcmSender(getMessaging());
}

async function loadApnsSender() {
  const settings = readApnsSettings(process.env);
  const { default: apn } = await import('@parse/node-apn');
  return createApnsSender(apn, settings);
}

export function createPushDependencies() {
  return { pushGateway: createServerPushGateway({ android: loadFcmSender, ios: loadApnsSender }) };
}
