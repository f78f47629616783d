import { useContext, useEffect } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayFrameContext } from '../../Context/OverlayFrameContext';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** A labelled Modal over the whole screen, or over an enclosing OverlayFrame. Android's back button calls `onRequestClose`. */
const Overlay = ({ label, children, ...modalProps }) => {
  const frame = useContext(OverlayFrameContext);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={ORIENTATIONS}
      {...modalProps}
    >
      <GestureHandlerRootView
        style={frame ? [styles.framed, frame] : styles.root}
      >
        {children}
      </GestureHandlerRootView>
      {/* The Modal blocks the page around the frame, so a press there closes it. */}
      {frame && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={modalProps.onRequestClose}
          style={styles.backdrop}
        />
      )}
    </Modal>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
  framed: { position: 'absolute', zIndex: 1, overflow: 'hidden' },
  backdrop: { flex: 1, cursor: 'auto' },
});

export default Overlay;
