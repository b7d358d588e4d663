// Loading a test file or the routes can block the event loop past the emulators' 5 s keep-alive
// timeout, and the next request would be written to a closed socket. A Jest worker keeps one
// connection pool across test files, so every project that calls the emulators needs this setup.
const nodeFetch = globalThis.fetch;

globalThis.fetch = (resource, options = {}) => {
  const headers = new Headers(options.headers);
  headers.set('Connection', 'close');
  return nodeFetch(resource, { ...options, headers });
};
