import { verify as verifyAll } from '../src/integrity/verify';
import { type AdminCommand, resolvePathArgument, withServices } from './command';

export const verify: AdminCommand = {
  takes: ['[FILE]'],
  summary: 'Check the log, records and files, and with FILE an audit pack against them',
  async run(settings, file) {
    const path = file && resolvePathArgument(file);
    const isIntact = await withServices(settings, (services) => verifyAll(services, console.log, path), {
      skipSetup: true,
    });
    if (!isIntact) process.exitCode = 1;
  },
};
