import { createSetUpLink } from '../src/accounts/set-up';
import { type AdminCommand, withServices } from './command';

export const setupLink: AdminCommand = {
  summary: 'Print a one-time link with which a director sets up an organisation',
  run: async (settings) => console.log(await withServices(settings, createSetUpLink)),
};
