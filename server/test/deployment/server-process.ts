import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** The production build of the server as a child process, which can be restarted on the same port. */
export class ServerProcess {
  logEntries = [];

  constructor(env) {
    this.env = env;
    this.url = `http://127.0.0.1:${env.PORT}`;
    this.metricsUrl = `http://127.0.0.1:${env.METRICS_PORT}`;
  }

  /** Resolves once the server is listening. Rejects with its error output if it exits first. */
  start() {
    this.child = spawn(process.execPath, ['--enable-source-maps', 'server/dist/main.js'], { env: this.env });
    this.closed = once(this.child, 'close');
    let errorOutput = '';
    this.child.stderr.on('data', (chunk) => {
      errorOutput += chunk;
    });
    return new Promise((resolve, reject) => {
      createInterface(this.child.stdout).on('line', (line) => {
        const entry = JSON.parse(line);
        this.logEntries.push(entry);
        if (entry.msg.startsWith('Serving')) resolve();
      });
      this.closed.then(([exitCode]) => reject(new Error(`The server exited with code ${exitCode}: ${errorOutput}`)));
    });
  }

  get isRunning() {
    return this.child.exitCode === null && this.child.signalCode === null;
  }

  /** Sends `signal` and returns the exit code, which is null if the signal killed the process. */
  async stop(signal) {
    this.child.kill(signal);
    const [exitCode] = await this.closed;
    return exitCode;
  }
}
