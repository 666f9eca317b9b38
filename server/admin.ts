import { backup } from './admin/backup';
import { changeKey } from './admin/change-key';
import type { AdminCommand } from './admin/command';
import { resetAuthenticator } from './admin/reset-authenticator';
import { restore } from './admin/restore';
import { setupLink } from './admin/setup-link';
import { verify } from './admin/verify';
import { exitWithReason } from './exit';
import { readSettings } from './settings';

const commands = new Map<string, AdminCommand>(
  Object.entries({
    'setup-link': setupLink,
    verify,
    backup,
    restore,
    'change-key': changeKey,
    'reset-authenticator': resetAuthenticator,
  }),
);

const usage = [
  'Usage: npm run admin -- COMMAND',
  ...[...commands].map(([word, { takes = [], summary }]) => `  ${[word, ...takes].join(' ')}\n      ${summary}`),
].join('\n');

async function run([word = '', ...given]: string[]): Promise<void> {
  const command = commands.get(word);
  const { takes = [] } = command ?? {};
  const fewest = takes.filter((name) => !name.startsWith('[')).length;
  if (!command || given.length < fewest || given.length > takes.length) throw new Error(usage);
  await command.run(readSettings(process.env), ...given);
}

run(process.argv.slice(2)).catch(exitWithReason);
