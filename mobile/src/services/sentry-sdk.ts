export { captureException, close, init, setUser, type ErrorEvent } from '@sentry/react-native';
