// The emulators close an idle connection after 5 s. Jest can block for longer while it compiles a
// screen, and the next request would then be sent on the closed connection.
const fetchWithKeepAlive = globalThis.fetch;

globalThis.fetch = (resource, options) => {
  const headers = new Headers(options?.headers);
  headers.set('connection', 'close');
  return fetchWithKeepAlive(resource, { ...options, headers });
};
