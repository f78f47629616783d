import './src/Platform/Native/installPolyfills';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import App from './src/App';
import PhoneNavigator from './src/PhoneNavigator';
import { createNativePlatform } from './src/Platform/Native/createNativePlatform';
import NativeRoot from './src/Platform/Native/NativeRoot';

// Babel replaces both variables when the bundle is built.
const platform = createNativePlatform({
  defaultServerUrl: process.env.SEALSHEET_SERVER_URL,
  sentryDsn: process.env.SENTRY_DSN,
});

const PhoneApp = () => (
  <NativeRoot>
    <App platform={platform} navigator={PhoneNavigator} />
  </NativeRoot>
);

AppRegistry.registerComponent(appName, () => PhoneApp);
