import { createRoot } from 'react-dom/client';
import { createBrowserDevice } from './device/browser/device';
import { downloadNewReleases } from './device/browser/updates';
import { App } from './src/App';

const root = document.getElementById('root');
if (!root) throw new Error('The page has no #root element.');

createRoot(root).render(<App device={createBrowserDevice()} />);
downloadNewReleases();
