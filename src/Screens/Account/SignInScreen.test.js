import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createNodePlatform } from '../../../dev/fakes/createNodePlatform';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import SignInScreen from './SignInScreen';

const renderSignIn = async ({ serverUrl, isHttpAllowed = true }) => {
  const platform = createNodePlatform({
    serverUrl,
    components: { KeyboardContainer: ScrollView },
  });
  platform.config.isHttpAllowed = isHttpAllowed;
  platform.controls.setNetworkState({ isOnline: false });
  await renderWithProviders(<SignInScreen />, { platform });
};

const submitForm = textsByLabel => {
  Object.entries(textsByLabel).forEach(([label, text]) =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
};

const CREDENTIALS = {
  'E-mail': 'jonas@example.com',
  Password: 'correct horse battery',
};

describe('SignInScreen', () => {
  test('names each missing entry, with the server address in a build without a default', async () => {
    await renderSignIn({ serverUrl: '' });
    submitForm({ 'E-mail': 'jonas' });

    expect(await screen.findByText('Enter your password.')).toBeOnTheScreen();
    expect(
      screen.getByText('Enter an address like name@example.com.'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Enter the address that your office gave you.'),
    ).toBeOnTheScreen();
  });

  test('says that there is no connection and keeps the entries', async () => {
    await renderSignIn({ serverUrl: 'http://127.0.0.1' });
    submitForm(CREDENTIALS);

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(
      CREDENTIALS.Password,
    );
  });

  test('refuses an HTTP address in a release build', async () => {
    await renderSignIn({
      serverUrl: 'https://127.0.0.1',
      isHttpAllowed: false,
    });
    fireEvent.press(screen.getByRole('button', { name: 'Change' }));
    submitForm({ ...CREDENTIALS, 'Server address': 'http://127.0.0.1' });

    expect(
      await screen.findByText('The server address must start with https://.'),
    ).toBeOnTheScreen();
  });
});
