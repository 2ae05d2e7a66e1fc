import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext, useLayoutEffect } from 'react';
import { Keyboard, Modal, type ModalProps } from 'react-native';

import { ChangeModalCountContext, IsParentOpenContext, useModalCount } from './modalNesting';

/** Long enough for iOS to finish a dismissal that has no animation. */
export const MODAL_DISMISSAL_MS = 100;

export const OVERLAY_MODAL_PROPS = {
  transparent: true,
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
  supportedOrientations: ['portrait', 'landscape'],
} satisfies ModalProps;

/** False under another screen, such as one that a link opened, and inside a modal that is closing. */
export function useCanShowModal(): boolean {
  const isParentOpen = useContext(IsParentOpenContext);
  return useIsFocused() && isParentOpen;
}

/** Mount it for as long as a native modal is shown. The modal around that one then outlasts it. */
export function ModalPresence(): null {
  const changeModalCount = useContext(ChangeModalCountContext);
  useLayoutEffect(() => {
    // On a phone a tap on a button leaves the keyboard open, where it would cover the modal.
    Keyboard.dismiss();
    changeModalCount(1);
    return () => void setTimeout(() => changeModalCount(-1), MODAL_DISMISSAL_MS);
  }, [changeModalCount]);
  return null;
}

interface ScreenModalProps {
  label: string;
  isOpen: boolean;
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * A native modal that belongs to a screen. Nested ones close innermost first: when two go in one
 * commit, iOS dismisses only the inner one, and the empty outer one blocks every touch.
 */
export function ScreenModal({
  label,
  isOpen,
  onRequestClose,
  children,
}: ScreenModalProps): ReactElement {
  const shouldShow = useCanShowModal() && isOpen;
  const [childCount, changeChildCount] = useModalCount();
  return (
    <Modal
      {...OVERLAY_MODAL_PROPS}
      visible={shouldShow || childCount > 0}
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      <ModalPresence />
      <IsParentOpenContext value={shouldShow}>
        <ChangeModalCountContext value={changeChildCount}>{children}</ChangeModalCountContext>
      </IsParentOpenContext>
    </Modal>
  );
}
