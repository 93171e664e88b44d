/* global importScripts */

// Lets the web app start with no network. It keeps the built files and nothing of any member.
// The list names every file by its hash, so a new build changes it and the browser installs afresh.
importScripts('/build-files.js');

const { version, files } = self.BUILD;
const CACHE = `app-${version}`;
const SHELL = '/index.html';
const SERVER_PAGES = /^\/(api|covers|media|policies|socket\.io|\.well-known)\//;
const PATIENCE_MS = 4000;

self.addEventListener('install', (event) => {
  event.waitUntil(caches.open(CACHE).then((cache) => cache.addAll(files)));
});

// A new worker takes over only once the old build's pages are closed, so none of them loses a chunk.
self.addEventListener('activate', (event) => {
  const dropOthers = (names) => Promise.all(names.map((name) => name !== CACHE && caches.delete(name)));
  event.waitUntil(Promise.all([caches.keys().then(dropOthers), self.clients.claim()]));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin || SERVER_PAGES.test(pathname)) return;
  if (request.mode === 'navigate') event.respondWith(openPage(request));
  else if (files.includes(pathname)) event.respondWith(saved(pathname).then((copy) => copy ?? fetch(request)));
});

/**
 * @param {string} path
 * @returns {Promise<Response | undefined>}
 */
function saved(path) {
  return caches.match(path, { cacheName: CACHE, ignoreVary: true });
}

/**
 * The server's page, which brings the newest build, or the saved one if the server is down or slow.
 *
 * @param {Request} request
 * @returns {Promise<Response>}
 */
async function openPage(request) {
  const fresh = fetch(request);
  const response = await Promise.race([
    fresh.catch(() => undefined),
    new Promise((resolve) => setTimeout(resolve, PATIENCE_MS)),
  ]);
  return response && response.status < 500 ? response : ((await saved(SHELL)) ?? fresh);
}
