import { useEffect } from 'react';
import { Keyboard, Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** A labelled Modal over the whole screen. Android's back button calls `onRequestClose`. */
const Overlay = ({ label, children, ...modalProps }) => {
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
      <GestureHandlerRootView style={styles.root}>
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });

export default Overlay;
