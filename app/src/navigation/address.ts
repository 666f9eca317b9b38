import { useSyncExternalStore } from 'react';
import { inBrowser } from '../ui';

// React Navigation keeps a browser's path and query in step with the screens, but never reads or clears its fragment.

function watchFragment(onChange: () => void) {
  if (!inBrowser) return () => {};
  window.addEventListener('hashchange', onChange);
  return () => window.removeEventListener('hashchange', onChange);
}

/** `#code=…` in a browser's address. On a phone the fragment arrives with the rest of the link. */
export const useAddressFragment = () => useSyncExternalStore(watchFragment, () => (inBrowser ? location.hash : ''));

/** Takes a spent code out of the address. */
export function clearAddressFragment() {
  if (inBrowser && location.hash) history.replaceState(history.state, '', location.pathname + location.search);
}
