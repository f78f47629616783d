import { configure } from '@testing-library/react-native/pure';
import '@shopify/flash-list/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// With a cold transform cache the first render exceeds the default of 1 s.
configure({ asyncUtilTimeout: 15000 });
