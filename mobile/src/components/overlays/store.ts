import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import type { IconName } from '../Icon';

export { clearToast, toast } from '@/services/toast';

const FADE_MS = 400;

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  danger?: boolean;
}

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

type Popup =
  | { kind: 'menu'; title?: string; items: MenuItem[]; onDismiss?: () => void; top?: ReactNode }
  | ({ kind: 'question'; answer: (yes: boolean) => void } & Question);

export const useOverlays = create<{ popup: Popup | null }>(() => ({ popup: null }));

/** The one action sheet. Falsy items are left out, so that a condition can stand in the list. `top` goes above them. */
export function openMenu(
  items: (MenuItem | false | null | undefined)[],
  title?: string,
  onDismiss?: () => void,
  top?: ReactNode,
): void {
  useOverlays.setState({ popup: { kind: 'menu', title, items: items.filter((item) => !!item), onDismiss, top } });
}

export function confirm(question: Question): Promise<boolean> {
  return new Promise((answer) => useOverlays.setState({ popup: { kind: 'question', ...question, answer } }));
}

/** Then runs `next`, or answers the question. iOS drops a modal that is presented while another fades out. */
export function closePopup(next?: () => void): void {
  const { popup } = useOverlays.getState();
  useOverlays.setState({ popup: null });
  const proceed = next ?? ((): void => (popup?.kind === 'question' ? popup.answer(false) : popup?.onDismiss?.()));
  if (Platform.OS === 'ios') setTimeout(proceed, FADE_MS);
  else proceed();
}
