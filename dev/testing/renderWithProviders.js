import { act, render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import UiProvider from '../../src/Components/UiProvider';
import { PlatformProvider } from '../../src/Context/PlatformContext';
import { createAppStore } from '../../src/Controllers/createAppStore';
import { createI18n } from '../../src/Locales';
import { createNodePlatform } from '../fakes/createNodePlatform';

/**
 * Renders `element` inside the app's providers and waits for the preferences.
 * Resolves to the render result with `platform` and `store`.
 */
export const renderWithProviders = async (
  element,
  {
    kind = 'phone',
    platform = createNodePlatform({ kind }),
    store = createAppStore(platform),
  } = {},
) => {
  const i18n = createI18n(platform.config.systemLocale);
  const Providers = ({ children }) => (
    <PlatformProvider platform={platform}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider>
            <UiProvider>{children}</UiProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </Provider>
    </PlatformProvider>
  );
  const result = render(element, { wrapper: Providers });
  await act(async () => {});
  return { ...result, platform, store };
};

/** Calls `useHook` inside the app's providers. Resolves to a ref with its latest result. */
export const renderHookWithProviders = async (useHook, options) => {
  const resultRef = { current: undefined };
  const HookCaller = () => {
    resultRef.current = useHook();
    return null;
  };
  await renderWithProviders(<HookCaller />, options);
  return resultRef;
};
