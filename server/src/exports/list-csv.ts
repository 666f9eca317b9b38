import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { csvHeadOf, formatCsvRow, registerColumns } from '@compliance/domain/exports/columns';
import { modules } from '@compliance/domain/modules';
import { listReadableFields } from '@compliance/domain/records/fields';
import { and } from '@compliance/domain/records/filter';
import { readListParams } from '@compliance/domain/records/listing';
import type { Register } from '@compliance/domain/records/register';
import { overseers } from '@compliance/domain/users/roles';
import { logEvent } from '../audit-log/log';
import type { Reading } from '../context';
import { createConcurrencyLimit } from '../http/concurrency-limit';
import { sendFile } from '../http/downloads';
import type { Exchange, QueryParams } from '../http/route';
import { describeListParams } from '../records/list';
import { asAtParam, readingAsAt } from '../records/load';
import { loadBatchesAhead } from '../records/load-batches';
import { listedRecords } from '../records/routes';
import { createNamer } from './names';
import { offer } from './offers';
import { TextBuffer } from './text-buffer';

// Each download holds a snapshot, and so one of the jobs' connections, for as long as its reader takes.
const downloadLimit = createConcurrencyLimit(4);
const idleTimeoutMs = 60_000;

/** A batch's rows fit in the socket's buffer, so the database can send them while the previous batch is formatted. */
const batchSize = 200;

function readList(ctx: Reading, register: Register, { asAt, deleted, ...params }: QueryParams) {
  const reading = readingAsAt(ctx, asAt);
  const { where, sort } = readListParams(register, params, ctx.viewer, reading);
  return { reading, where: and(listedRecords(reading, register, deleted), where), sort };
}

async function* generateCsv(register: Register, { reading, where, sort }: ReturnType<typeof readList>) {
  const [columns, namer] = [registerColumns(register), await createNamer(reading)];
  const fields = [...listReadableFields(register.fields).map(([name]) => name), 'createdAt', 'updatedAt', sort.field];
  yield csvHeadOf(columns);
  const query = { where, sort, fields, asAt: reading.asAt, limit: batchSize };
  const batches = loadBatchesAhead(reading.tx, register, query, async (records) => ({
    records,
    naming: await namer.loadNaming({ fields: register.own, rows: records }),
  }));
  const buffer = new TextBuffer();
  for await (const { records, naming } of batches) {
    for (const record of records) buffer.append(formatCsvRow(columns, record, naming));
    yield buffer.takeBytes();
  }
}

async function sendCsv(register: Register, { asUser, query, reply, services }: Exchange<'/:id'>) {
  const list = await asUser(async (ctx) => {
    const read = readList(ctx, register, query);
    // The names of the filters, not their values: a search can name a person.
    await logEvent(ctx, 'export', 'exports', ctx.tx.orgId, {
      format: 'CSV',
      modules: [register.name],
      filteredBy: Object.keys(query),
    });
    return read;
  });
  const bytes = new PassThrough();
  reply.raw.setTimeout(idleTimeoutMs, () => reply.raw.destroy());
  sendFile(
    reply,
    { fileName: `${register.name}-${list.reading.today}.csv`, mimeType: 'text/csv; charset=utf-8', bytes },
    'attachment',
  );
  // A failure breaks the connection, so that a part is never taken for the whole.
  await services.store
    .snapshot(list.reading.tx.orgId, (tx) =>
      pipeline(generateCsv(register, { ...list, reading: { ...list.reading, tx } }), bytes),
    )
    .catch((error: Error) => bytes.destroy(error));
  return reply;
}

export const listCsvRoutes = modules.flatMap((register) => {
  const { limit: _limit, cursor: _cursor, count: _count, fields: _fields, ...filters } = describeListParams(register);
  return offer({
    path: `/${register.name}.csv`,
    summary: `Download a list of ${register.noun.many} as CSV`,
    roles: overseers.filter((role) => register.permissions.read.includes(role)),
    query: { ...filters, ...asAtParam, deleted: 'true gives the deleted records instead.' },
    check(ctx, { query }) {
      readList(ctx, register, query);
      downloadLimit.requireCapacity();
    },
    send: (exchange) => downloadLimit.runOperation(() => sendCsv(register, exchange)),
  });
});
