import { useRef } from 'react';
import { Platform, TextInput } from 'react-native';

const INPUT_MARGIN = 32;

/**
 * Returns an `onLayout` handler that scrolls the focused input into view when the keyboard
 * shrinks the ScrollView at `scrollViewRef`. Android and browsers do that themselves.
 */
const useFocusedInputReveal = scrollViewRef => {
  const viewportHeightRef = useRef(0);

  return ({ nativeEvent: { layout } }) => {
    const hasShrunk = layout.height < viewportHeightRef.current;
    viewportHeightRef.current = layout.height;
    if (Platform.OS !== 'ios' || !hasShrunk) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollViewRef.current.getInnerViewRef(),
      (_x, y, _width, height) =>
        scrollViewRef.current?.scrollTo({
          y: Math.max(y + height + INPUT_MARGIN - layout.height, 0),
        }),
    );
  };
};

export default useFocusedInputReveal;
