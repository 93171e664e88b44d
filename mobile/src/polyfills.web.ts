// Browsers need none of the phone's polyfills.
export {};
