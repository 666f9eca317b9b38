import { chainStart, logChain, sealedLog } from '@compliance/domain/audit-log/chain';
import { pick } from '@compliance/domain/records/input';
import { createVersionConflict } from '@compliance/domain/records/problem';
import { linkAfter } from '../../src/audit-log/log';
import { copy, MemoryReader, pastOf, personalFields } from './reader';

/** Writes to its own copy of each table that it touches. The store adopts `tables` and `jobs` on commit. */
export class MemoryTransaction extends MemoryReader {
  jobs = [];
  touched = new Set();

  constructor(orgId, tables, referenceNumbers) {
    super(orgId, new Map(tables));
    this.referenceNumbers = referenceNumbers;
  }

  own(collection) {
    if (!this.touched.has(collection.name)) this.tables.set(collection.name, new Map(this.table(collection)));
    this.touched.add(collection.name);
    return this.table(collection);
  }

  store(collection, row) {
    if (row.orgId !== this.orgId) throw new Error("A transaction writes only its own organisation's rows");
    this.own(collection).set(row.id, copy(pick(row, Object.keys(collection.fields))));
  }

  async insert(table, rows) {
    for (const row of rows) {
      if (this.table(table).has(row.id)) throw new Error(`${table.name} already has the id ${row.id}`);
      this.store(table, row);
    }
  }

  async put(table, rows) {
    for (const row of rows) this.store(table, row);
  }

  async putIfAbsent(table, row) {
    const absent = !this.table(table).has(row.id);
    if (absent) this.store(table, row);
    return absent;
  }

  async remove(table, where) {
    for (const { id } of this.select(table, { where })) this.own(table).delete(id);
  }

  /** An organisation's transactions already run one at a time. */
  async lock() {}

  async reserveReferences({ name }, count) {
    const key = `${this.orgId}/${name}`;
    const last = this.referenceNumbers.get(key) ?? 0;
    this.referenceNumbers.set(key, last + count);
    return last + 1;
  }

  async enqueue(name, payload, { runAt } = {}) {
    this.jobs.push({ name, payload: copy({ ...payload, orgId: this.orgId }), dueMs: runAt ? Date.parse(runAt) : 0 });
  }

  async writeVersions(register, versions) {
    for (const { before, after } of versions) {
      const stored = this.table(register).get(after.id);
      if (stored?.updatedAt !== before?.updatedAt) throw createVersionConflict();
      if (stored) {
        const version = { ...stored };
        for (const name of personalFields(register)) delete version[name];
        this.own(pastOf(register)).set(`${stored.id}/${stored.updatedAt}`, { version, heldUntil: after.updatedAt });
      }
      this.store(register, after);
    }
  }

  async appendLog(entries) {
    let { seq, link } = [...this.table(logChain).values()].at(-1) ?? { seq: 0, link: chainStart };
    for (const entry of entries) {
      seq += 1;
      link = linkAfter(link, entry.digest);
      this.store(sealedLog, entry);
      this.store(logChain, { ...entry, seq, link });
    }
  }
}
