// The phone's SDK shares code with the second download, which Metro would then move into the first.
export { captureException, close, init, setUser } from '@sentry/browser';
