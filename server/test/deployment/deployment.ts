import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { withOwner } from '../../adapters/postgres/connection';
import { findPrimary } from '../../adapters/postgres/primary';
import { openParts } from '../../parts';
import { readSettings } from '../../settings';
import { servicesFrom } from '../../src/services';
import { apiClient } from '../client';
import { createProvider } from '../provider';
import { waitUntil } from '../wait';
import { startLoadBalancer } from './load-balancer';
import { MailServer } from './mail-server';
import { findFreePort } from './ports';
import { ServerProcess } from './server-process';

/** Returns a complete set of production settings. `overrides` must include `DATABASE_URL`, `FILES_DIR` and `SMTP_URL`. */
export const buildEnvironment = (overrides) => ({
  PATH: process.env.PATH,
  PUBLIC_URL: 'https://records.example.org',
  SECRET_KEY: randomBytes(32).toString('base64'),
  MAIL_FROM: 'records@example.org',
  TRUSTED_PROXIES: '127.0.0.1',
  ...overrides,
});

/**
 * Production-built servers on one database and one volume, behind a load balancer and with an SMTP server.
 * Needs `npm run build`. `settings` must include `DATABASE_URL`.
 */
export class Deployment {
  servers = [];

  /** Creates the deployment without starting a server, so its database is not migrated yet. */
  static async create(settings) {
    const deployment = new Deployment();
    deployment.directory = await mkdtemp(join(tmpdir(), 'compliance-deployment-'));
    deployment.mailServer = new MailServer(await findFreePort());
    await deployment.mailServer.start();
    const FILES_DIR = join(deployment.directory, 'files');
    deployment.env = buildEnvironment({ FILES_DIR, SMTP_URL: deployment.mailServer.url, ...settings });
    return deployment;
  }

  async startServers(serverCount) {
    for (let index = 0; index < serverCount; index++) {
      this.servers.push(
        new ServerProcess({ ...this.env, PORT: await findFreePort(), METRICS_PORT: await findFreePort() }),
      );
    }
    await Promise.all(this.servers.map((server) => server.start()));
    this.loadBalancer = await startLoadBalancer(this.servers.map(({ url }) => url));
    this.anonymous = this.createClient();
  }

  createClient(accessToken) {
    return apiClient(this.loadBalancer.url, () => accessToken);
  }

  /** Returns a new organisation with a client for each role. Their requests alternate between the servers. */
  async createProvider(values) {
    this.parts ??= await openParts(readSettings(this.env));
    return createProvider(servicesFrom({ ...this.parts, publicUrl: this.loadBalancer.url }), values);
  }

  async downloadDocument(client, documentId) {
    const { url } = await client.read(`/documents/${documentId}/url`);
    const response = await this.anonymous.get(url.replace(this.env.PUBLIC_URL, '')).responseType('blob').expect(200);
    return response.body;
  }

  /** Runs `npm run admin -- ...args`, with `settings` overriding those of the deployment. */
  runAdmin(args, settings = {}) {
    const options = { env: { ...this.env, ...settings } };
    return new Promise((resolve) => {
      execFile(process.execPath, ['server/dist/admin.js', ...args], options, (error, stdout, stderr) =>
        resolve({ exitCode: error ? error.code : 0, output: stdout + stderr }),
      );
    });
  }

  async queryAsOwner(text, values) {
    const config = await findPrimary(this.env.DATABASE_URL);
    return (await withOwner(config, (owner) => owner.query(text, values))).rows;
  }

  waitForEmptyQueue(options) {
    return waitUntil(async () => (await this.queryAsOwner('SELECT FROM graphile_worker.jobs')).length === 0, options);
  }

  async destroy() {
    this.loadBalancer?.close();
    await Promise.all(this.servers.map((server) => server.stop('SIGKILL')));
    await Promise.all([this.parts?.store.close(), this.mailServer.stop()]);
    await rm(this.directory, { recursive: true });
  }
}
