import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import UiProvider from './Components/UiProvider';
import { PlatformProvider } from './Context/PlatformContext';
import { createAppStore } from './Controllers/createAppStore';
import { saveAndStopApp, startApp } from './Controllers/session';
import { createI18n } from './Locales';

/**
 * Root component of every build.
 *
 * @param {{ platform: import('./Platform/types').Platform, navigator: import('react').ComponentType }} props
 */
const App = ({ platform, navigator: Navigator }) => {
  const [store] = useState(() => createAppStore(platform));
  const [i18n] = useState(() => createI18n(platform.config.systemLocale));

  useEffect(() => {
    store.dispatch(startApp());
    // Android can recreate its activity in a running process, which mounts a second App.
    return () => {
      store.dispatch(saveAndStopApp());
    };
  }, [store]);

  return (
    <PlatformProvider platform={platform}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider>
            <UiProvider>
              <Navigator />
            </UiProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </Provider>
    </PlatformProvider>
  );
};

export default App;
