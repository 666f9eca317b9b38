import { resolve } from 'node:path';
import { verify as verifyAll } from '../src/integrity/verify';
import { type AdminCommand, withServices } from './command';

export const verify: AdminCommand = {
  takes: ['[FILE]'],
  summary: 'Check the log, records and files, and with FILE an audit pack against them',
  async run(settings, file) {
    // npm runs a script in the project's folder, and says where it was called from.
    const path = file && resolve(process.env.INIT_CWD ?? '', file);
    const sound = await withServices(settings, (services) => verifyAll(services, console.log, path));
    if (!sound) process.exitCode = 1;
  },
};
