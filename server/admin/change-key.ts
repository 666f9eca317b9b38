import { changeSecretKey } from '../src/accounts/change-key';
import { type AdminCommand, withServices } from './command';

export const changeKey: AdminCommand = {
  summary: 'Encrypt stored secrets under SECRET_KEY in place of OLD_SECRET_KEY, and sign everyone out',
  async run(settings) {
    // An argument would be visible in the process list and the shell history.
    const oldKey = process.env.OLD_SECRET_KEY;
    if (!oldKey || oldKey === settings.secretKey) {
      throw new Error('Set SECRET_KEY to the new key, and OLD_SECRET_KEY to the one that it replaces.');
    }
    const { moved, unreadable } = await withServices(settings, ({ store }) =>
      changeSecretKey(store, oldKey, settings.secretKey),
    );
    console.log(`Secrets moved to the new key: ${moved}. Everyone is signed out.`);
    if (unreadable > 0) {
      throw new Error(
        `Secrets that neither key opens: ${unreadable}. They are unchanged. Check OLD_SECRET_KEY and try again.`,
      );
    }
  },
};
