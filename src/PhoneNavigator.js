import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import ErrorBoundary from './Components/ErrorBoundary';
import {
  selectInterruptedDraftId,
  selectSessionStatus,
} from './Redux/selectors';
import ChangePasswordScreen from './Screens/Account/ChangePasswordScreen';
import ForgotPasswordScreen from './Screens/Account/ForgotPasswordScreen';
import KeyUnlockScreen from './Screens/Account/KeyUnlockScreen';
import SignInScreen from './Screens/Account/SignInScreen';
import TenantKeyScreen from './Screens/Account/TenantKeyScreen';
import SessionExpiredPrompt from './Screens/Account/View/SessionExpiredPrompt';
import ContactDetailScreen from './Screens/Phone/Contacts/ContactDetailScreen';
import DownloadSettingsScreen from './Screens/Phone/Documents/DownloadSettingsScreen';
import FormFillScreen from './Screens/Phone/FormFill/FormFillScreen';
import UpdateRequiredScreen from './Screens/Phone/FormFill/UpdateRequiredScreen';
import HomeScreen from './Screens/Phone/Home/HomeScreen';
import StartScreen from './Screens/Phone/Start/StartScreen';
import SubmissionDetailScreen from './Screens/Phone/SubmissionDetail/SubmissionDetailScreen';
import { useTheme } from './Themes';

const Stack = createStackNavigator();

const START_ROUTES = [{ name: 'Start', component: StartScreen }];

// Only the routes of the current session status exist; the first one opens.
const ROUTES_BY_SESSION_STATUS = {
  starting: START_ROUTES,
  startFailed: START_ROUTES,
  signedOut: [
    { name: 'SignIn', component: SignInScreen },
    { name: 'ForgotPassword', component: ForgotPasswordScreen },
  ],
  locked: [{ name: 'KeyUnlock', component: KeyUnlockScreen }],
  ready: [
    { name: 'Home', component: HomeScreen },
    { name: 'FormFill', component: FormFillScreen },
    { name: 'UpdateRequired', component: UpdateRequiredScreen },
    { name: 'SubmissionDetail', component: SubmissionDetailScreen },
    { name: 'ContactDetail', component: ContactDetailScreen },
    { name: 'DownloadSettings', component: DownloadSettingsScreen },
    { name: 'ChangePassword', component: ChangePasswordScreen },
    { name: 'TenantKey', component: TenantKeyScreen },
  ],
};

const createDraftState = draftId => ({
  routes: [{ name: 'Home' }, { name: 'FormFill', params: { draftId } }],
});

const renderScreenLayout = ({ children }) => (
  <ErrorBoundary>{children}</ErrorBoundary>
);

const PhoneNavigator = () => {
  const sessionStatus = useSelector(selectSessionStatus);
  const interruptedDraftId = useSelector(selectInterruptedDraftId);
  const { colors, mode } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: mode === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, mode],
  );

  // A new key unmounts the old screens at once, before they can render a wiped store.
  return (
    <NavigationContainer
      key={sessionStatus}
      initialState={
        sessionStatus === 'ready' && interruptedDraftId
          ? createDraftState(interruptedDraftId)
          : undefined
      }
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <StatusBar barStyle="light-content" />
      <Stack.Navigator
        detachInactiveScreens={false}
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false, cardStyle: styles.card }}
      >
        {ROUTES_BY_SESSION_STATUS[sessionStatus].map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
      {sessionStatus === 'ready' && <SessionExpiredPrompt />}
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({ card: { flex: 1 } });

export default PhoneNavigator;
