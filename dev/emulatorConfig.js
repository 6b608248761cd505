// The ports are those of firebase.dev.json.
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };
export const EMULATOR_PROJECT_ID = 'demo-milepost';
export const EMULATOR_REGION = 'us-central1';
export const LOOPBACK_HOST = '127.0.0.1';

export function getFunctionsUrl(host = LOOPBACK_HOST) {
  return `http://${host}:${EMULATOR_PORTS.functions}/${EMULATOR_PROJECT_ID}/${EMULATOR_REGION}`;
}

export const AUTH_EMULATOR_API_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/emulator/v1/projects/${EMULATOR_PROJECT_ID}`;
