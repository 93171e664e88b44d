// React Native's test setup has no network, so the socket gets Node's.
globalThis.WebSocket = require('ws');
