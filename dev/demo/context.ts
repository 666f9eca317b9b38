import type { Server } from '../../server/src/server';
import type { AccountKey } from './accounts';
import type { ApiClient } from './api-client';
import type { Timeline } from './timeline';

export interface DemoContext {
  server: Server;
  timeline: Timeline;
  clients: Record<AccountKey, ApiClient>;
}

/** Returns the id of the first record that the list at `path` holds for `query`. */
export async function findRecordId({ clients }: DemoContext, path: string, query: Record<string, string>) {
  const url = `${path}?${new URLSearchParams(query)}`;
  const [record] = await clients.auditor.listRecords(url);
  if (!record) throw new Error(`GET ${url} returned no records`);
  return record.id;
}
