import { NavigationContext } from '@react-navigation/native';
import { lazy } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import ErrorState from '../../../Components/ErrorState';
import Spinner from '../../../Components/Spinner';
import { startApp } from '../../../Controllers/session';
import { selectSessionStatus } from '../../../Redux/selectors';
import SignInScreen from '../../Account/SignInScreen';
import { ROUTES, WORKSPACE_ROUTES } from '../routes';
import Redirect from './Redirect';
import ScreenBoundary from './ScreenBoundary';

const KeyUnlockScreen = lazy(() => import('../../Account/KeyUnlockScreen'));
const Workspace = lazy(() => import('./Workspace'));

const GatedScreen = ({ route, navigation, children }) => {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const status = useSelector(selectSessionStatus);
  const definition = ROUTES.find(({ name }) => name === route.name);

  if (status === 'starting') {
    return <Spinner isFilling />;
  }
  if (status === 'startFailed') {
    return (
      <ErrorState
        message={t('startFailed')}
        onRetry={() => dispatch(startApp())}
      />
    );
  }
  if (definition.isGuestOnly && status !== 'signedOut') {
    return <Redirect navigation={navigation} routeName="Dashboard" />;
  }
  if (!WORKSPACE_ROUTES.includes(definition)) {
    return children;
  }
  if (status === 'signedOut') {
    return <SignInScreen navigation={navigation} />;
  }
  if (status === 'locked') {
    return <KeyUnlockScreen />;
  }
  return (
    <Workspace route={route} definition={definition} navigation={navigation}>
      {children}
    </Workspace>
  );
};

/**
 * Shows the route's screen once the session allows it. Sign in and Key unlock
 * appear under the requested URL, so that a link still leads to its target.
 */
const SessionGate = props => (
  <NavigationContext value={props.navigation}>
    <ScreenBoundary>
      <GatedScreen {...props} />
    </ScreenBoundary>
  </NavigationContext>
);

export default SessionGate;
