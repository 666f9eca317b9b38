import { createRoot } from 'react-dom/client';
import { createBrowserDevice } from './device/browser/device';
import { downloadNewReleases } from './device/browser/updates';
import { App } from './src/App';
import { screenAt } from './src/navigation/catalogue';
import { basePath } from './src/navigation/href';
import { preloadScreen } from './src/navigation/LazyScreen';

const root = document.getElementById('root');
if (!root) throw new Error('The page has no #root element.');

// On a repeat visit the screen's code is already on the device, so it can load while the session is being read.
if (navigator.serviceWorker?.controller) void preloadScreen(screenAt(location.pathname.slice(basePath.length)));

createRoot(root).render(<App device={createBrowserDevice()} />);
downloadNewReleases();
