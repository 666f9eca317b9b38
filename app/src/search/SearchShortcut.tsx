import { useEffect } from 'react';
import { useRoute, useRouter } from '../navigation/router';
import { useDevice } from '../sync';

/** Opens the search screen on the device's search shortcut. That screen handles the shortcut itself. */
export function SearchShortcut() {
  const router = useRouter();
  const { path } = useRoute();
  const { shortcuts } = useDevice();
  useEffect(() => {
    if (path === '/search') return undefined;
    return shortcuts?.onSearch(() => router.go('/search'));
  }, [shortcuts, router, path]);
  return null;
}
