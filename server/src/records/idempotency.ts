import * as field from '@compliance/domain/records/fields';
import { below, is } from '@compliance/domain/records/filter';
import { type BaseRecord, defineTable, type Register } from '@compliance/domain/records/register';
import { addHours } from '@compliance/domain/time/dates';
import type { FastifyRequest } from 'fastify';
import type { Context, Work } from '../context';
import { idFor } from './ids';
import { load } from './load';

const retentionHours = 24;

/** A row's id is a hash of the user, the `Idempotency-Key` header, the URL and the body. */
const idempotencyKeys = defineTable('idempotency-keys', {
  recordId: field.id('Record'),
  createdAt: field.instant('Created'),
});

/**
 * Runs `command` unless an identical request with the same `Idempotency-Key` has already committed. A replay reads the
 * record again, under the viewer's current permissions.
 */
export async function runOnce<R extends BaseRecord>(
  ctx: Context,
  { headers, url, body }: FastifyRequest,
  register: Register<R>,
  command: () => Promise<R>,
): Promise<R> {
  const key = headers['idempotency-key'];
  if (!key) return command();

  const { tx, viewer, now } = ctx;
  const id = idFor(viewer.id, JSON.stringify([key, url, body]));
  const [, [committed]] = await Promise.all([
    tx.lock(`${idempotencyKeys.name}/${id}`),
    tx.find(idempotencyKeys, { where: is('id', id) }),
  ]);
  if (committed) return load(ctx, register, committed.recordId);

  const record = await command();
  await tx.put(idempotencyKeys, [{ id, orgId: tx.orgId, recordId: record.id, createdAt: now }]);
  return record;
}

export const removeExpiredIdempotencyKeys = ({ tx, now }: Work) =>
  tx.remove(idempotencyKeys, below('createdAt', addHours(now, -retentionHours)));
