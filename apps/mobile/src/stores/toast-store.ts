import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface Toast {
  id: number;
  message: string;
  action?: { label: string; onPress: () => unknown };
}

const MAX_SHOWN = 3;

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

let lastId = 0;

export function dismissToast(id: number): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}

/** Shows a short message over every screen: for 10 s if it offers an action, otherwise for 4 s. */
export function showToast(message: string, action?: Toast['action']): void {
  const id = ++lastId;
  useToasts.setState(({ toasts }) => ({ toasts: [...toasts, { id, message, action }].slice(-MAX_SHOWN) }));
  AccessibilityInfo.announceForAccessibility(message);
  setTimeout(() => dismissToast(id), action ? 10_000 : 4000);
}
