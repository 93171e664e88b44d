// Browsers have all that the native twin adds.
export {};
