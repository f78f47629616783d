import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** A labelled modal window over the whole screen. Android's back button calls `onRequestClose`. */
const Overlay = ({ label, onRequestClose, children }) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={label}
    supportedOrientations={ORIENTATIONS}
    onRequestClose={onRequestClose}
  >
    <GestureHandlerRootView style={styles.root}>
      {children}
    </GestureHandlerRootView>
  </Modal>
);

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });

export default Overlay;
