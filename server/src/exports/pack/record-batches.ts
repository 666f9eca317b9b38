import type { Naming } from '@compliance/domain/exports/columns';
import type { BaseRecord, Register } from '@compliance/domain/records/register';
import type { BatchInput, FormattedBatch } from '../../ports/pack-formatter';
import { loadAhead } from '../../records/prefetch';
import { inSlices } from '../../records/slices';
import { addScreening, loadRelatedRows } from '../related-rows';
import { type Pack, recordsWithIds } from './pack';

/** While one batch is written, the formatter and the database work on the next ones. */
const prefetchedBatchCount = 3;

interface BatchRequest extends Pick<BatchInput, 'page'> {
  ids: string[];
}

/** Some records of one register, ready to be written. */
export interface RecordBatch<R extends BaseRecord = BaseRecord> extends FormattedBatch {
  records: R[];
  naming: Naming;
  /** The `seq` of each log entry. */
  entryNumbers: (number | null)[];
}

/** Starts formatting without awaiting it, so that the entries' bodies are garbage in the meantime. */
async function loadBatch<R extends BaseRecord>(pack: Pack, register: Register<R>, { ids, page }: BatchRequest) {
  const { reading, namer, formatter } = pack;
  const records = await addScreening(reading, register, await recordsWithIds(pack, register, ids));
  const { findNumberedEntries } = reading.tx.queries;
  const { naming, getEntries, getParts } = await loadRelatedRows(
    reading,
    namer,
    register,
    records,
    findNumberedEntries,
  );
  const sources = records.map((record) => ({
    record,
    entries: getEntries(record.id).map(({ seq, salt, body }) => ({ seq, salt, body })),
    partsByRegister: getParts(record.id),
  }));
  const { titles } = naming;
  const hrefs = new Map([...titles.keys()].map((id) => [id, pack.hrefOf(id)]));
  return {
    records,
    naming,
    entryNumbers: sources.flatMap(({ entries }) => entries.map(({ seq }) => seq)),
    formatting: formatter.formatBatch({ registerName: register.name, records: sources, titles, hrefs, page }),
  };
}

/** Yields one batch for each of `requests`. */
export const readRecordBatches = <R extends BaseRecord>(pack: Pack, register: Register<R>, requests: BatchRequest[]) =>
  loadAhead(requests, prefetchedBatchCount, async (request): Promise<RecordBatch<R>> => {
    const { formatting, ...batch } = await loadBatch(pack, register, request);
    return { ...batch, ...(await formatting) };
  });

/** Returns the requests for records that have no page of their own. */
export const splitIntoBatches = (recordIds: readonly string[]): BatchRequest[] =>
  Array.from(inSlices(recordIds), (ids) => ({ ids }));
