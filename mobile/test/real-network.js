// React Native's test setup has no network, so the socket gets Node's.
globalThis.WebSocket = require('ws');

// While Jest compiles a screen for the first time, it can be busy for so long that the server closes an idle
// connection unnoticed. So no connection is kept for a second request.
const nodeFetch = globalThis.fetch;
globalThis.fetch = (url, options) =>
  nodeFetch(url, { ...options, headers: { ...options?.headers, connection: 'close' } });
