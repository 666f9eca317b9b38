import pg from 'pg';
import { connectionConfig, withOwner } from './connection';

const probeTimeoutMs = 3000;

/** PostgreSQL releases the locks of an unreachable client after 60 s with these. The system default is two hours. */
const keepAliveOptions = '-c tcp_keepalives_idle=30 -c tcp_keepalives_interval=10 -c tcp_keepalives_count=3';

interface InstanceStatus {
  /** Differs between machines, and after a restart. */
  instanceId: string;
  /** Rises with each promotion. Null while the instance is read-only. */
  timeline: string | null;
}

async function queryInstanceStatus(client: pg.Client): Promise<InstanceStatus> {
  const query = {
    text: `SELECT extract(epoch FROM pg_postmaster_start_time())::text AS "instanceId",
      CASE current_setting('transaction_read_only')
        WHEN 'off' THEN left(pg_walfile_name(pg_current_wal_lsn()), 8) END AS timeline`,
    query_timeout: probeTimeoutMs,
  };
  return (await client.query(query)).rows[0];
}

const createReadOnlyError = () =>
  Object.assign(new Error('PostgreSQL is read-only at this address.'), { code: '25006' });

/** Returns one config for each host of a libpq-style URL: `postgresql://user@first:5432,second:5432/name`. */
export function parseHostConfigs(databaseUrl: string): pg.ClientConfig[] {
  const [, prefix = '', hosts = '', suffix = ''] = /^(\w+:\/\/(?:[^/?]*@)?)([^/?]*)(.*)$/.exec(databaseUrl) ?? [];
  return hosts.split(',').map((host) => connectionConfig(prefix + host + suffix));
}

/**
 * Returns the config of the writable host in `databaseUrl`. If several are writable, the most recently promoted wins,
 * so a former primary that restarts is not chosen. A single host is returned without a probe.
 */
export async function findPrimary(databaseUrl: string): Promise<pg.ClientConfig> {
  const configs = parseHostConfigs(databaseUrl);
  if (configs.length === 1) return connectionConfig(databaseUrl);

  const failures: string[] = [];
  const writableHosts: { config: pg.ClientConfig; timeline: string }[] = [];
  const probeHost = async (config: pg.ClientConfig) => {
    try {
      const { timeline } = await withOwner({ ...config, connectionTimeoutMillis: probeTimeoutMs }, queryInstanceStatus);
      if (timeline === null) throw createReadOnlyError();
      writableHosts.push({ config, timeline });
    } catch (error) {
      failures.push(`${config.host}: ${(error as Error).message}`);
    }
  };
  await Promise.all(configs.map(probeHost));
  const [newest] = writableHosts.sort((left, right) => right.timeline.localeCompare(left.timeline));
  if (!newest) throw new Error(['No host accepts writes.', ...failures].join('\n  '));
  return newest.config;
}

/**
 * Returns a pool config whose connections follow the primary through a failover.
 *
 * A failed connection attempt triggers `findPrimary` again. A new connection that reaches another instance, or finds
 * its instance read-only, destroys the stale connections, which could otherwise hang or reject writes indefinitely.
 * The job runner reconnects after any database error, so this also happens while the request pools are full.
 */
export async function trackPrimary(databaseUrl: string) {
  let primaryConfig = await findPrimary(databaseUrl);
  let isSearching = false;
  const instanceIds = new Map<pg.Client, string>();

  async function refreshPrimary(): Promise<void> {
    if (isSearching) return;
    isSearching = true;
    primaryConfig = await findPrimary(databaseUrl).catch(() => primaryConfig);
    isSearching = false;
  }

  class PrimaryClient extends pg.Client {
    constructor(poolConfig?: pg.PoolConfig) {
      super({ ...primaryConfig, ...poolConfig });
      this.once('end', () => {
        const wasAccepted = instanceIds.delete(this);
        if (!wasAccepted) void refreshPrimary();
      });
    }
  }

  async function acceptConnection(client: pg.Client): Promise<void> {
    const { instanceId, timeline } = await queryInstanceStatus(client);
    const isWritable = timeline !== null;
    for (const [otherClient, otherInstanceId] of instanceIds) {
      const isStale = isWritable ? otherInstanceId !== instanceId : otherInstanceId === instanceId;
      if (isStale) otherClient.connection.stream.destroy();
    }
    if (!isWritable) throw createReadOnlyError();
    instanceIds.set(client, instanceId);
  }

  const poolConfig: pg.PoolConfig = {
    Client: PrimaryClient,
    options: `${keepAliveOptions} ${primaryConfig.options ?? ''}`,
    keepAliveInitialDelayMillis: 30_000,
    onConnect: (client) => acceptConnection(client as pg.Client),
  };
  return { poolConfig, getClientConfig: () => primaryConfig };
}
