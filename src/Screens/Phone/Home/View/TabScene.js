import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import ErrorBoundary from '../../../../Components/ErrorBoundary';

/** Wraps a tab's screen, so that one that fails to render leaves the other tabs usable. */
const TabScene = ({ children }) => {
  const isFocused = useIsFocused();

  return (
    <View style={[styles.scene, !isFocused && styles.inactive]}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </View>
  );
};

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // A browser would let the keyboard focus a covered tab. The phone ignores this property.
  inactive: { visibility: 'hidden' },
});

export default TabScene;
