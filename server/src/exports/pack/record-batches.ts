import { logChain } from '@compliance/domain/audit-log/chain';
import { oneOf } from '@compliance/domain/records/filter';
import type { BaseRecord, Register } from '@compliance/domain/records/register';
import { loadAhead } from '../../records/prefetch';
import { type DossierBatch, loadDossiers } from '../dossiers';
import { type Pack, recordsWithIds } from './pack';

/** Loading a batch takes several round trips, which overlap with writing the batches before it. */
const prefetchedBatchCount = 2;

/** Some records of one register, with everything that writing them needs from the database. */
export interface RecordBatch<R extends BaseRecord = BaseRecord> extends DossierBatch {
  records: R[];
  seqByEntryId: Map<string, number>;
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
    const dossiers = await loadDossiers(reading, namer, register, records);
    const links = await reading.tx.find(logChain, { where: oneOf('id', dossiers.entryIds), fields: ['seq'] });
    return { ...dossiers, records, seqByEntryId: new Map(links.map(({ id, seq }) => [id, seq])) };
  });
