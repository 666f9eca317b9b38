import type { SecureStorage } from '../../src/device';
import type { Vault } from './vault';

export function browserStorage(vault: Vault): SecureStorage {
  let askedToPersist = false;

  return {
    async read(owner, key) {
      const bytes = await vault.read('texts', owner, key);
      return bytes && new TextDecoder().decode(bytes);
    },
    write(owner, key, value) {
      // Keeps the browser from evicting unsent reports. Firefox asks the user, so wait until there is one,
      // and never wait for the answer.
      if (owner !== 'device' && !askedToPersist) {
        askedToPersist = true;
        navigator.storage.persist().catch(() => false);
      }
      return vault.write('texts', owner, key, new TextEncoder().encode(value));
    },
    remove: (owner, key) => vault.remove('texts', owner, key),
    keys: (owner) => vault.names('texts', owner),
  };
}
