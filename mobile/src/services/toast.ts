import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const TOAST_MS = 3500;

export const useToast = create<{ message: string | null }>(() => ({ message: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

/** Shows a short message for a few seconds, and has a screen reader speak it. */
export function toast(message: string): void {
  clearTimeout(timer);
  useToast.setState({ message });
  AccessibilityInfo.announceForAccessibility(message);
  timer = setTimeout(clearToast, TOAST_MS);
}

export function clearToast(): void {
  useToast.setState({ message: null });
}
