import * as Haptics from 'expo-haptics';

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(() => undefined);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => undefined);
}
