import { documents } from '@compliance/domain/documents/document';
import type { Outcome } from '@compliance/domain/integrity/check';
import { organisations } from '@compliance/domain/organisation/organisation';
import { registers } from '@compliance/domain/registers';
import type { ReportProgress } from '../runs';
import type { Parts } from '../services';
import { checkChain } from './chain';
import { startFindings } from './examination';
import { arrived, checkFiles, entriesLikeOneFile } from './files';
import { checkRegister } from './records';

const entriesLikeOneRecord = 4;

/** Checks one organisation's chain, records and files, a batch at a time. */
export function examine(
  { store, files }: Pick<Parts, 'store' | 'files'>,
  orgId: string,
  report?: ReportProgress,
): Promise<Outcome> {
  return store.snapshot(orgId, async (tx) => {
    const [[organisation], end, fileCount, recordCounts] = await Promise.all([
      tx.find(organisations),
      tx.queries.chainHead(),
      tx.count(documents, { where: arrived }),
      Promise.all(registers.map((register) => tx.count(register))),
    ]);
    const work = recordCounts.reduce(
      (sum, count) => sum + count * entriesLikeOneRecord,
      1 + (end?.seq ?? 0) + fileCount * entriesLikeOneFile,
    );
    let done = 0;
    const advance = (count: number) => {
      done += count;
      report?.(done / work);
    };
    const { outcome, found } = startFindings();
    const examination = { tx, files, timeZone: organisation?.timeZone ?? 'UTC', found, advance };

    const head = await checkChain(examination);
    for (const register of registers) {
      await checkRegister({ ...examination, advance: (count) => advance(count * entriesLikeOneRecord) }, register);
    }
    await checkFiles(examination);
    return { head, ...outcome };
  });
}
