import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { getErrorMessage, type ErrorMessages } from '@/api';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'danger' | 'neutral';
  action?: { label: string; onPress: () => void };
}

export interface ConfirmationOptions {
  title: string;
  message?: string;
  /** Consequences, shown as a bulleted list. */
  details?: string[];
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface OverlayState {
  toast: ToastOptions | null;
  confirmation: (ConfirmationOptions & { resolve: (isConfirmed: boolean) => void }) | null;
  /** The mounted hosts of each kind, outermost first. */
  toastHostIds: string[];
  dialogHostIds: string[];
  /** The heights of the bars at the bottom of the screen, by the id of their component. */
  bottomBarHeights: Record<string, number>;
}

export const useOverlayStore = create<OverlayState>(() => ({
  toast: null,
  confirmation: null,
  toastHostIds: [],
  dialogHostIds: [],
  bottomBarHeights: {},
}));

/** Reports a result, replacing the toast on screen. */
export function showToast(toast: ToastOptions): void {
  useOverlayStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

/** Reports a failed action, preferring a feature's own `messages`. */
export function showErrorToast(error: unknown, messages?: ErrorMessages): void {
  showToast({ message: getErrorMessage(error, messages), tone: 'danger' });
}

export function hideToast(): void {
  useOverlayStore.setState({ toast: null });
}

/** Asks a question in a dialog. Resolves to false on cancel, backdrop tap or Android back. */
export function confirmAction(options: ConfirmationOptions): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => {
    useOverlayStore.setState({ confirmation: { ...options, resolve } });
  });
}

export function resolveConfirmation(isConfirmed: boolean): void {
  useOverlayStore.getState().confirmation?.resolve(isConfirmed);
  useOverlayStore.setState({ confirmation: null });
}
