// Jest uses this stand-in for every test. `device` is the state of the phone's notification centre.
export const device = {
  status: 'undetermined',
  /** What the member will tell the system's permission prompt. */
  answer: 'granted',
  timesAsked: 0,
  scheduled: [],
  shown: [],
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
export const getPermissionsAsync = async () => ({ status: device.status, granted: device.status === 'granted' });

export function requestPermissionsAsync() {
  device.status = device.answer;
  device.timesAsked += 1;
  return getPermissionsAsync();
}

export const scheduleNotificationAsync = async (request) =>
  void (request.trigger?.type === 'date' ? device.scheduled : device.shown).push(request);
export const cancelAllScheduledNotificationsAsync = async () => void (device.scheduled = []);
export const dismissAllNotificationsAsync = async () => void (device.shown = []);
export const getLastNotificationResponse = () => device.lastTap;
export const clearLastNotificationResponse = () => void (device.lastTap = null);

export function addNotificationResponseReceivedListener(listener) {
  device.onTap = listener;
  return { remove: () => void (device.onTap = null) };
}
