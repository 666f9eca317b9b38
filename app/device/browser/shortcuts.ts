import type { Shortcuts } from '../../src/device';

// A shortcut without a modifier key can be triggered by speech input (WCAG 2.1.4).
const isSearchShortcut = (event: KeyboardEvent) =>
  (event.ctrlKey || event.metaKey) && !event.shiftKey && !event.altKey && event.key.toLowerCase() === 'k';

export const browserShortcuts: Shortcuts = {
  onSearch(listener) {
    function handleKeyDown(event: KeyboardEvent) {
      // Navigating away from an open sheet would discard its input.
      if (!isSearchShortcut(event) || document.querySelector('dialog[open]')) return;
      event.preventDefault();
      listener();
    }
    // The capture phase, because TextInput stops key events from bubbling.
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
  },
};
