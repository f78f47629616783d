import App from '../src/App';
import { createBrowserPlatform } from '../src/Platform/Browser/createBrowserPlatform';
import { renderPage } from '../src/Platform/Browser/renderPage';
import PortalNavigator from '../src/PortalNavigator';

const platform = createBrowserPlatform({
  createExportWorker: () =>
    new Worker(
      new URL('../src/Controllers/export/exportWorker.js', import.meta.url),
      { type: 'module' },
    ),
});

renderPage(<App platform={platform} navigator={PortalNavigator} />);
