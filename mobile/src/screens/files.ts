/// <reference types="expo/types/metro-require" />

/** Metro bundles every component file under this folder, and runs each when it is first asked for. */
export const screenFiles = require.context('.', true, /\/[A-Z]\w*\.tsx$/);
