import * as Haptics from 'expo-haptics';

export function feelSelection(): void {
  Haptics.selectionAsync().catch(() => undefined);
}

export function feelSuccess(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => undefined);
}
