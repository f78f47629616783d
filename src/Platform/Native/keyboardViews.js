import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Leaves room for the footer and for the error text below the focused input.
const FOCUSED_INPUT_OFFSET = 112;

export const KeyboardContainer = props => (
  <KeyboardAwareScrollView
    bottomOffset={FOCUSED_INPUT_OFFSET}
    keyboardShouldPersistTaps="handled"
    {...props}
  />
);

/** The footer's padding for the home bar slides behind the open keyboard. */
export const KeyboardFooter = props => {
  const insets = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: insets.bottom }} {...props} />;
};
