import type { BaseRecord, Register } from '@compliance/domain/records/register';
import type { NumberedEntry } from '../../ports/queries';
import { loadAhead } from '../../records/prefetch';
import { type DossierBatch, loadDossiers } from '../dossiers';
import { type Pack, recordsWithIds } from './pack';

/** Loading a batch takes several round trips, which overlap with writing the batch before it. */
const prefetchedBatchCount = 1;

/** Some records of one register, with everything that writing them needs from the database. */
export interface RecordBatch<R extends BaseRecord = BaseRecord> extends DossierBatch<NumberedEntry> {
  records: R[];
}

/** Yields one batch for each element of `idBatches`. */
export const readRecordBatches = <R extends BaseRecord>(
  pack: Pack,
  register: Register<R>,
  idBatches: Iterable<string[]>,
) =>
  loadAhead(idBatches, prefetchedBatchCount, async (ids): Promise<RecordBatch<R>> => {
    const { reading, namer } = pack;
    const records = await recordsWithIds(pack, register, ids);
    const dossiers = await loadDossiers(reading, namer, register, records, reading.tx.queries.findNumberedEntries);
    return { ...dossiers, records };
  });
