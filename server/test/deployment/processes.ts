import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import manifest from '../../../package.json' with { type: 'json' };

export type NodeProcess = ReturnType<typeof spawnNode>;

/** Returns a complete set of production settings, for a server behind a TLS proxy on loopback. */
export const buildSettings = <T extends Record<'DATABASE_URL' | 'FILES_DIR' | 'SMTP_URL', string>>(overrides: T) => ({
  PUBLIC_URL: 'https://records.example.org',
  SECRET_KEY: randomBytes(32).toString('base64'),
  MAIL_FROM: 'records@example.org',
  TRUSTED_PROXIES: '127.0.0.1',
  ...overrides,
});

/** Returns the arguments that an npm script passes to node, so that a child process has production's flags. */
export const getScriptArguments = (script: 'start' | 'admin') =>
  manifest.scripts[script].replace(/^.*?node /, '').split(' ');

/** The environment variables that `npm start` sets. */
export const startVariables: Record<string, string> = Object.fromEntries(
  Array.from(manifest.scripts.start.matchAll(/\b([A-Z_]+)=(\S+)/g), ([, name, value]) => [name, value]),
);

/** Runs node in the repository's root, with no environment variable but those in `env`. */
export function spawnNode(nodeArguments: readonly string[], env: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: new URL('../../..', import.meta.url),
    env,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closed = once(child, 'close');
  return Object.assign(child, {
    pid: Number(child.pid),
    closed,
    outputLines: createInterface(child.stdout),
    /** Returns the exit code, which is null if `signal` killed the process. */
    async stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  });
}

/** Resolves when `child` exits, with its standard output and standard error together. */
export async function waitForExit(child: NodeProcess): Promise<{ exitCode: number | null; output: string }> {
  const chunks: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => chunks.push(chunk));
  await child.closed;
  return { exitCode: child.exitCode, output: Buffer.concat(chunks).toString() };
}

/** Resolves with the first loopback URL that `child` prints. Rejects with its output if it exits first. */
export function waitForUrl(child: NodeProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    child.outputLines.on('line', (line) => {
      const [url] = /\w+:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
      if (url) resolve(url);
    });
    waitForExit(child).then(({ exitCode, output }) => {
      reject(new Error(`${child.spawnargs.at(-1)} exited with code ${exitCode}: ${output}`));
    }, reject);
  });
}
