import { Platform } from 'react-native';

// Jest uses this stand-in for every test. `device` is the state of the phone's notification centre.
export const device = {
  status: 'undetermined',
  /** What the member will tell the system's permission prompt. */
  answer: 'granted',
  timesAsked: 0,
  scheduled: [],
  shown: [],
  badge: 0,
  lastTap: null,
  onTap: null,
  tap(request) {
    device.lastTap = { notification: { request } };
    device.onTap?.(device.lastTap);
  },
};

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationHandler = () => undefined;
export const setNotificationChannelAsync = async () => undefined;

/** Android 13 never says "undetermined", and allows a second prompt after a refusal. */
export async function getPermissionsAsync() {
  const granted = device.status === 'granted';
  return Platform.OS === 'android'
    ? { granted, status: granted ? 'granted' : 'denied', canAskAgain: device.timesAsked < 2 }
    : { granted, status: device.status, canAskAgain: device.status !== 'denied' };
}

export function requestPermissionsAsync() {
  device.status = device.answer;
  device.timesAsked += 1;
  return getPermissionsAsync();
}

export const scheduleNotificationAsync = async (request) =>
  void (request.trigger?.type === 'date' ? device.scheduled : device.shown).push(request);
export const getAllScheduledNotificationsAsync = async () => [...device.scheduled];
export const cancelScheduledNotificationAsync = async (identifier) =>
  void (device.scheduled = device.scheduled.filter((request) => request.identifier !== identifier));
export const setBadgeCountAsync = async (count) => void (device.badge = count);
export const cancelAllScheduledNotificationsAsync = async () => void (device.scheduled = []);
export const dismissAllNotificationsAsync = async () => void (device.shown = []);
export const getLastNotificationResponse = () => device.lastTap;
export const clearLastNotificationResponse = () => void (device.lastTap = null);

export function addNotificationResponseReceivedListener(listener) {
  device.onTap = listener;
  return { remove: () => void (device.onTap = null) };
}
