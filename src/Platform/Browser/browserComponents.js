import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';
import DatePicker from './DatePicker';
import SignaturePad from './SignaturePad';

/**
 * A browser moves content clear of its keyboard by itself and has no app switcher.
 * There is no CodeScanner, because `camera.requestPermission` is always false.
 */
export const browserComponents = {
  DatePicker,
  SignaturePad,
  KeyboardContainer: ScrollView,
  KeyboardFooter: View,
  PrivacyGuard: Fragment,
};
