import { createRoot } from 'react-dom/client';
import { createBrowserDevice } from './device/browser/device';
import { takeWaitingRelease } from './device/browser/updates';
import { App } from './src/App';

const root = document.getElementById('root');
if (!root) throw new Error('The page has no #root element.');

void takeWaitingRelease().then((taken) => {
  if (taken) location.reload();
  else createRoot(root).render(<App device={createBrowserDevice()} />);
});
