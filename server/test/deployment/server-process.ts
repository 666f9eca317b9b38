import { getScriptArguments, spawnNode, waitForUrl } from './processes';

/** The production build of the server as a child process, which can be restarted on the same port. */
export class ServerProcess {
  logEntries = [];

  constructor(env) {
    this.env = env;
    this.url = `http://127.0.0.1:${env.PORT}`;
    this.metricsUrl = `http://127.0.0.1:${env.METRICS_PORT}`;
  }

  /** Resolves once the server is listening. Rejects with its error output if it exits first. */
  async start() {
    this.child = spawnNode(getScriptArguments('start'), this.env);
    this.child.outputLines.on('line', (line) => this.logEntries.push(JSON.parse(line)));
    await waitForUrl(this.child);
  }

  get isRunning() {
    return this.child.exitCode === null && this.child.signalCode === null;
  }

  stop(signal) {
    return this.child.stop(signal);
  }
}
