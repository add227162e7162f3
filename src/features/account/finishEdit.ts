import { navigateBack, showToast } from '@/ui';

/** Reports a saved change and returns to the previous screen. */
export function finishEdit(message: string): void {
  showToast({ message });
  navigateBack('/account');
}
