import { useState } from 'react';
import { Platform } from 'react-native';

/**
 * Closes a Modal before code that may open another one. iOS refuses to present a modal while
 * the previous one is being dismissed, and the refused Modal then intercepts every touch.
 *
 * Spread `modalProps` on the Modal. The callback of `dismissModal` must unmount the Modal.
 *
 * @returns {{ dismissModal: (onDismiss: () => void) => void, modalProps: object }}
 */
const useModalDismissal = () => {
  const [modalProps, setModalProps] = useState({ visible: true });

  const dismissModal = onDismiss => {
    // Only iOS reports the dismissal.
    if (Platform.OS === 'ios') {
      setModalProps(current =>
        current.visible ? { visible: false, onDismiss } : current,
      );
    } else {
      onDismiss();
    }
  };

  return { dismissModal, modalProps };
};

export default useModalDismissal;
