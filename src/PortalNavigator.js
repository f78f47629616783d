import { NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { LINKING, ROUTES } from './Screens/Portal/routes';
import createPageNavigator from './Screens/Portal/Shell/createPageNavigator';
import SessionGate from './Screens/Portal/Shell/SessionGate';
import useHoverTitles from './Screens/Portal/Shell/useHoverTitles';
import { useTheme } from './Themes';

const Pages = createPageNavigator();

const DOCUMENT_TITLE = {
  formatter: options =>
    options?.title ? `${options.title} · Sealsheet` : 'Sealsheet',
};

const PortalNavigator = () => {
  const { i18n } = useTranslation();
  const { mode } = useTheme();
  useHoverTitles();

  // Screen readers, scroll bars and the browser's own pickers follow these.
  useEffect(() => {
    document.documentElement.lang = i18n.resolvedLanguage;
    document.documentElement.style.colorScheme = mode;
  }, [i18n.resolvedLanguage, mode]);

  return (
    <NavigationContainer linking={LINKING} documentTitle={DOCUMENT_TITLE}>
      <Pages.Navigator initialRouteName="Dashboard" frame={SessionGate}>
        {ROUTES.map(({ name, component }) => (
          <Pages.Screen key={name} name={name} component={component} />
        ))}
      </Pages.Navigator>
    </NavigationContainer>
  );
};

export default PortalNavigator;
