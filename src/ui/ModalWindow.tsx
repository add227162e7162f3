import { NativeModal, type NativeModalProps } from './NativeModal';
import { OverlayHost } from './OverlayHost';

/** A window above the screen. While it is open, toasts and dialogs are drawn in it. */
export function ModalWindow({ children, ...modalProps }: NativeModalProps) {
  return (
    <NativeModal {...modalProps}>
      {children}
      <OverlayHost />
    </NativeModal>
  );
}
