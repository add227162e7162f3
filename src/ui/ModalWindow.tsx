import { NativeModal, type NativeModalProps } from './NativeModal';
import { DialogHost, ToastHost } from './overlayHosts';

interface ModalWindowProps extends NativeModalProps {
  /** True during an exit animation. A toast drawn here would then enter again in the host below. */
  isClosing?: boolean;
}

/** A window above the screen. While it is open, toasts and dialogs are drawn in it. */
export function ModalWindow({ isClosing, children, ...modalProps }: ModalWindowProps) {
  return (
    <NativeModal {...modalProps}>
      {children}
      {!isClosing && <ToastHost />}
      <DialogHost />
    </NativeModal>
  );
}
