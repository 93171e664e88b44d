import { isRunningInExpoGo } from 'expo';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

/** The phone stores this name across updates of the app, so it must not change. */
const TASK = 'check-for-news';
/** The shortest interval that Android allows. Both systems treat it as a minimum, and often wait far longer. */
const INTERVAL_MINUTES = 15;

export function defineBackgroundCheck(check: () => Promise<void>): void {
  defineTask(TASK, () =>
    check().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export async function setBackgroundChecks(isOn: boolean): Promise<void> {
  if (isRunningInExpoGo()) return;
  await (isOn ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }) : unregisterTaskAsync(TASK));
}
