import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chown, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { withOwner } from '../../adapters/postgres/connection';
import { findFreePort } from './ports';

const readOutput = (program, ...args) => execFileSync(program, args, { encoding: 'utf8' }).trim();

/** PostgreSQL refuses to run as root. */
function getProcessOwner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  return { uid: Number(readOutput('id', '-u', 'postgres')), gid: Number(readOutput('id', '-g', 'postgres')) };
}

function signalProcess(pid, signal) {
  try {
    process.kill(pid, signal);
  } catch (error) {
    if (error.code !== 'ESRCH') throw error;
  }
}

/** A temporary PostgreSQL cluster with default durability, for tests that stop, freeze or replicate the database. */
export class Cluster {
  isRunning = false;
  frozenPids = [];

  constructor(directory, port) {
    this.directory = directory;
    this.dataDirectory = join(directory, 'data');
    this.port = port;
  }

  static async allocate() {
    const directory = await mkdtemp(join(tmpdir(), 'compliance-cluster-'));
    const { uid, gid } = getProcessOwner();
    await chown(directory, uid, gid);
    return new Cluster(directory, await findFreePort());
  }

  static async create() {
    const cluster = await Cluster.allocate();
    const options = ['--username=postgres', '--auth-local=trust', '--auth-host=scram-sha-256', '--no-sync'];
    await cluster.runProgram('initdb', ...options, '--encoding=UTF8', '--locale=C');
    await cluster.start();
    return cluster;
  }

  runProgram(program, ...args) {
    const path = join(readOutput('pg_config', '--bindir'), program);
    return promisify(execFile)(path, ['-D', this.dataDirectory, ...args], {
      ...getProcessOwner(),
      cwd: this.directory,
    });
  }

  async queryAsSuperuser(text) {
    const config = { host: this.directory, port: this.port, user: 'postgres', database: 'postgres' };
    return (await withOwner(config, (client) => client.query(text))).rows;
  }

  async start() {
    const options = `-p ${this.port} -k ${this.directory} -h 127.0.0.1`;
    await this.runProgram('pg_ctl', 'start', '-l', join(this.directory, 'log'), '-o', options);
    this.isRunning = true;
  }

  /** `mode` is `fast` for a clean shutdown, or `immediate` for a crash. */
  async stop(mode) {
    await this.runProgram('pg_ctl', 'stop', '-m', mode);
    this.isRunning = false;
  }

  /** Suspends every process. Connections stay open and get no response. */
  async freeze() {
    const backends = await this.queryAsSuperuser('SELECT pid FROM pg_stat_activity WHERE pid <> pg_backend_pid()');
    const postmasterPid = Number.parseInt(await readFile(join(this.dataDirectory, 'postmaster.pid'), 'utf8'), 10);
    this.frozenPids = [postmasterPid, ...backends.map(({ pid }) => pid)];
    for (const pid of this.frozenPids) signalProcess(pid, 'SIGSTOP');
  }

  unfreeze() {
    for (const pid of this.frozenPids.splice(0)) signalProcess(pid, 'SIGCONT');
  }

  /** Creates the database `name` with an owner of the same name who is no superuser, and returns its URL. */
  async createDatabase(name) {
    const password = randomBytes(12).toString('hex');
    await this.queryAsSuperuser(`CREATE ROLE ${name} LOGIN CREATEROLE PASSWORD '${password}'`);
    await this.queryAsSuperuser(`CREATE DATABASE ${name} OWNER ${name}`);
    return `postgresql://${name}:${password}@127.0.0.1:${this.port}/${name}`;
  }

  async createSynchronousStandby() {
    const standby = await Cluster.allocate();
    const source = [`--host=${this.directory}`, `--port=${this.port}`, '--username=postgres'];
    await standby.runProgram('pg_basebackup', ...source, '--write-recovery-conf', '--checkpoint=fast', '--no-sync');
    await standby.start();
    await this.queryAsSuperuser("ALTER SYSTEM SET synchronous_standby_names = '*'");
    await this.queryAsSuperuser('SELECT pg_reload_conf()');
    return standby;
  }

  promote() {
    return this.runProgram('pg_ctl', 'promote');
  }

  async destroy() {
    this.unfreeze();
    if (this.isRunning) await this.stop('immediate');
    await rm(this.directory, { recursive: true });
  }
}
