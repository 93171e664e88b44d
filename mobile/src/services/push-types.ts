export interface Push {
  title: string;
  body: string;
  /** The app path that a tap opens. */
  link: string;
  /** The inbox entry that a tap marks as read. */
  inboxId?: string;
}

export interface ScheduledPush extends Push {
  at: number;
}

export type PushPermission = 'granted' | 'unasked' | 'denied' | 'unsupported';

/** Alerts outside the app's own screens. The local version raises them on the device; no vendor is involved. */
export interface PushService {
  /** Whether the device can alert with the app closed. If not, `schedule` and background checks do nothing. */
  canSchedule: boolean;
  permission(): Promise<PushPermission>;
  /** Asks for permission, unless the member has already answered. */
  register(): Promise<PushPermission>;
  /** Calls back when the member opens an alert, also one that started the app. Returns the way to stop. */
  onReceive(listener: (push: Pick<Push, 'link' | 'inboxId'>) => void): () => void;
  /** Shows an alert now. It does nothing without permission. */
  present(push: Push): Promise<void>;
  /** Makes these the only alerts that the device will raise by itself, with the app closed too. */
  schedule(pushes: ScheduledPush[]): Promise<void>;
  /** Sets the number on the app's icon. */
  setBadge(count: number): Promise<void>;
  /** Names the work that a phone does now and then while the app is closed. Call it as the app's code loads. */
  defineBackgroundCheck(check: () => Promise<void>): void;
  setBackgroundChecks(isOn: boolean): Promise<void>;
  /** Withdraws all that is scheduled or showing, clears the badge and stops the background checks. */
  clear(): Promise<void>;
}
