import { logChain } from '@compliance/domain/audit-log/chain';
import { organisations } from '@compliance/domain/organisation/organisation';
import { atLeast, everything } from '@compliance/domain/records/filter';
import { pick } from '@compliance/domain/records/input';
import { comparePositions, matches, positionOf } from '@compliance/domain/records/matching';
import { users } from '@compliance/domain/users/user';
import { signIns } from '../../src/accounts/sign-ins';
import { findEntries } from '../../src/audit-log/histories';
import { createAggregateQueries } from './aggregates';

export const copy = (value) => JSON.parse(JSON.stringify(value));

export const pastOf = (register) => ({ name: `${register.name}/past` });

export const personalFields = ({ fields }) => Object.keys(fields).filter((name) => fields[name].personal);

/** Reads one organisation's `tables`: a map from a collection's name to its rows by id. */
export class MemoryReader {
  constructor(orgId, tables) {
    this.orgId = orgId;
    this.tables = tables;
  }

  /** The other named queries exist only on PostgreSQL. */
  get queries() {
    return {
      ...createAggregateQueries(this),
      findNumberedEntries: (ids) => this.findNumberedEntries(ids),
      readChainLines: (afterSeq, limit) => this.readChainLines(afterSeq, limit),
    };
  }

  async findNumberedEntries(recordIds) {
    const entries = await findEntries(this, recordIds);
    return entries.map((entry) => ({ ...entry, seq: this.table(logChain).get(entry.id)?.seq ?? null }));
  }

  async readChainLines(afterSeq, limit) {
    const links = await this.find(logChain, { where: atLeast('seq', afterSeq + 1), sort: { field: 'seq' }, limit });
    const lines = links.map(({ seq, digest, link }) => `${seq} ${digest} ${link}\n`).join('');
    return links.length > 0 ? { lines, lastSeq: links.at(-1).seq } : undefined;
  }

  table({ name }) {
    return this.tables.get(name) ?? new Map();
  }

  rowsAt(collection, asAt) {
    const live = this.table(collection);
    if (!asAt) return [...live.values()];
    const past = [...this.table(pastOf(collection)).values()]
      .filter(({ heldUntil }) => heldUntil > asAt)
      .map(({ version }) => ({ ...version, ...pick(live.get(version.id), personalFields(collection)) }));
    return [...live.values(), ...past].filter(({ updatedAt }) => updatedAt <= asAt);
  }

  select(collection, { where = everything, asAt } = {}) {
    const rowsOf = (other, then) => this.rowsAt(other, then);
    return this.rowsAt(collection, asAt).filter((row) => matches(collection, row, where, rowsOf));
  }

  async find(collection, query = {}) {
    const { sort, after, limit, fields } = query;
    let rows = this.select(collection, query);
    if (sort) {
      const compare = (row, position) => comparePositions(collection, sort, positionOf(row, sort), position);
      rows = rows.filter((row) => !after || compare(row, after) > 0).sort((a, b) => compare(a, positionOf(b, sort)));
    }
    return copy(rows.slice(0, limit).map((row) => (fields ? pick(row, ['id', ...fields]) : row)));
  }

  async count(collection, query = {}) {
    return this.select(collection, query).slice(0, query.limit).length;
  }

  async countEach(selections) {
    const countRows = ([name, selection]) => [name, this.select(selection.collection, selection).length];
    return Object.fromEntries(Object.entries(selections).map(countRows));
  }

  async countBy(collection, fields, selection) {
    const groups = new Map();
    for (const row of this.select(collection, selection)) {
      const key = JSON.stringify(pick(row, fields));
      groups.set(key, (groups.get(key) ?? 0) + 1);
    }
    return [...groups].map(([key, count]) => ({ ...JSON.parse(key), count }));
  }

  async signedIn(signInId) {
    const signIn = this.table(signIns).get(signInId);
    if (!signIn) return undefined;
    return {
      ...pick(this.table(users).get(signIn.userId), ['id', 'role', 'active', 'accessEndsOn', 'authSubject']),
      expiresAt: signIn.expiresAt,
      timeZone: this.table(organisations).get(this.orgId).timeZone,
    };
  }
}
