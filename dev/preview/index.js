import App from '../../src/App';
import PhoneNavigator from '../../src/PhoneNavigator';
import { renderPage } from '../../src/Platform/Browser/renderPage';
import { createPreviewPlatform } from './createPreviewPlatform';

const platform = await createPreviewPlatform();

// End-to-end tests, and developers in the console, drive the fake device through this.
window.phoneControls = platform.controls;

renderPage(<App platform={platform} navigator={PhoneNavigator} />);
