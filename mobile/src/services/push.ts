import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import type * as ExpoNotifications from 'expo-notifications';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { commonStrings } from '@/i18n/common';
import { stringsNow } from '@/i18n/strings';
import { defineBackgroundCheck, setBackgroundChecks } from './background-check';
import type { Push, PushPermission, PushService, ScheduledPush } from './push-types';

type Library = typeof ExpoNotifications;

const CHANNEL = 'alerts';
const ASKED_KEY = 'notifications-asked';
/** iOS keeps the 64 soonest and drops the rest. */
const MOST_SCHEDULED = 64;

let library: Library | undefined;

/** Loaded on first use, and never in Expo Go on Android, which has only a part of it. */
function load(): Library | undefined {
  if (library || (Platform.OS === 'android' && isRunningInExpoGo())) return library;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  library = require('expo-notifications') as Library;
  library.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return library;
}

async function permission(): Promise<PushPermission> {
  const notifications = load();
  if (!notifications) return 'unsupported';
  // Android 13 shows no permission prompt until a channel exists.
  if (Platform.OS === 'android') {
    await notifications.setNotificationChannelAsync(CHANNEL, {
      name: stringsNow(commonStrings)('appName'),
      importance: notifications.AndroidImportance.HIGH,
    });
  }
  const { granted, status, canAskAgain } = await notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android 13 reports "denied" before its first prompt, and the same after one refusal.
  const isUnasked = status === 'undetermined' || (canAskAgain && !(await AsyncStorage.getItem(ASKED_KEY)));
  return isUnasked ? 'unasked' : 'denied';
}

function contentOf({ title, body, link, inboxId }: Push): ExpoNotifications.NotificationContentInput {
  return { title, body, sound: true, data: inboxId ? { link, inboxId } : { link } };
}

const oneAtATime = pLimit(1);

/** Changes run one after another, so a slow schedule cannot outlive the sign-out that followed it. */
function inTurn(change: (notifications: Library) => Promise<void>): Promise<void> {
  const notifications = load();
  return oneAtATime(() => notifications && change(notifications));
}

/** A change of time or wording makes a new identifier, so an alert whose identifier is scheduled needs no work. */
const identifierOf = ({ at, link, title, body }: ScheduledPush): string => [at, link, title, body].join(' ');

async function replaceScheduled(notifications: Library, pushes: ScheduledPush[]): Promise<void> {
  const scheduled = (await notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
  // An alert that is overdue stays while it is wanted: Android holds alerts back while the phone sleeps.
  const wanted = new Set(pushes.map(identifierOf));
  for (const identifier of scheduled)
    if (!wanted.has(identifier)) await notifications.cancelScheduledNotificationAsync(identifier);

  if ((await permission()) !== 'granted') return;
  const coming = pushes.filter(({ at }) => at > Date.now()).sort((a, b) => a.at - b.at);
  for (const push of coming.slice(0, MOST_SCHEDULED)) {
    const identifier = identifierOf(push);
    if (scheduled.includes(identifier)) continue;
    await notifications.scheduleNotificationAsync({
      identifier,
      content: contentOf(push),
      trigger: { type: notifications.SchedulableTriggerInputTypes.DATE, date: push.at, channelId: CHANNEL },
    });
  }
}

/** Android marks the icon by itself while alerts are showing. Setting zero there would dismiss them, reminders too. */
async function showBadge(notifications: Library, count: number): Promise<void> {
  if (Platform.OS === 'ios') await notifications.setBadgeCountAsync(count);
}

export const pushService: PushService = {
  canSchedule: true,
  permission,

  async register() {
    if ((await permission()) === 'unasked') {
      await load()?.requestPermissionsAsync();
      await AsyncStorage.setItem(ASKED_KEY, 'yes');
    }
    return permission();
  },

  onReceive(listener) {
    const notifications = load();
    const open = (response: ExpoNotifications.NotificationResponse | null | undefined): void => {
      const { link, inboxId } = response?.notification.request.content.data ?? {};
      if (typeof link !== 'string') return;
      notifications?.clearLastNotificationResponse();
      listener({ link, inboxId: typeof inboxId === 'string' ? inboxId : undefined });
    };
    open(notifications?.getLastNotificationResponse());
    const subscription = notifications?.addNotificationResponseReceivedListener(open);
    return () => subscription?.remove();
  },

  present: (push) =>
    inTurn(async (notifications) => {
      if ((await permission()) !== 'granted') return;
      const trigger = Platform.OS === 'android' ? { channelId: CHANNEL } : null;
      await notifications.scheduleNotificationAsync({ content: contentOf(push), trigger });
    }),

  schedule: (pushes) => inTurn((notifications) => replaceScheduled(notifications, pushes)),

  setBadge: (count) => inTurn((notifications) => showBadge(notifications, count)),

  defineBackgroundCheck,

  setBackgroundChecks: (isOn) => inTurn(() => setBackgroundChecks(isOn)),

  clear: () =>
    inTurn(async (notifications) => {
      await notifications.cancelAllScheduledNotificationsAsync();
      await notifications.dismissAllNotificationsAsync();
      await showBadge(notifications, 0);
      await setBackgroundChecks(false);
    }),
};
