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
  /** Whether `schedule` has any effect. */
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
  /** Withdraws all that is scheduled or showing. */
  clear(): Promise<void>;
}
