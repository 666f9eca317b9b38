import type { AuditExport, FileFault } from '@compliance/domain/exports/export';
import type { Organisation } from '@compliance/domain/organisation/organisation';
import { oneOf } from '@compliance/domain/records/filter';
import type { BaseRecord, Register } from '@compliance/domain/records/register';
import type { User } from '@compliance/domain/users/user';
import type { Reading } from '../../context';
import type { Bag } from '../../ports/bag';
import type { FileStore } from '../../ports/file-store';
import type { CreatePackFormatter, PackFormatter } from '../../ports/pack-formatter';
import type { ReportProgress } from '../../runs';
import type { Namer } from '../names';
import type { Survey } from './survey';

export interface PackInput {
  /** The snapshot, as its maker sees it. */
  reading: Reading;
  files: FileStore;
  bag: Bag;
  createPackFormatter: CreatePackFormatter;
  organisation: Organisation;
  maker: User;
  order: AuditExport;
  report: ReportProgress;
}

/** What every part of a pack is written with. */
export interface Pack extends PackInput {
  survey: Survey;
  namer: Namer;
  formatter: PackFormatter;
  /** Where each document's file went, once it is written. */
  filePaths: Map<string, string>;
  faults: Map<string, FileFault>;
  /** The place of a record or file in the pack, if it is there. */
  hrefOf(id: string): string | undefined;
  /** Counts work towards the progress shown, in records' worth. */
  advance(records: number): void;
}

/** A file takes about as long as this many records. */
export const recordsLikeOneFile = 5;

/** In the order of the ids. */
export async function recordsWithIds<R extends BaseRecord>(
  { reading }: Pack,
  register: Register<R>,
  ids: readonly string[],
): Promise<R[]> {
  const found = new Map(
    (await reading.tx.find(register, { where: oneOf('id', ids) })).map((record) => [record.id, record]),
  );
  return ids.flatMap((id) => found.get(id) ?? []);
}
