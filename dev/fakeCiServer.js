export const FAKE_CI_PORT = 5055;

export async function startFakeCiServer() {}
