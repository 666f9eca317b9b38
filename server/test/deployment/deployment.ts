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
import { buildSettings, getScriptArguments, spawnNode, waitForExit } from './processes';
import { ServerProcess } from './server-process';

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
    deployment.env = buildSettings({
      PATH: process.env.PATH,
      FILES_DIR,
      SMTP_URL: deployment.mailServer.url,
      ...settings,
    });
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
    return waitForExit(spawnNode([...getScriptArguments('admin'), ...args], { ...this.env, ...settings }));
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
