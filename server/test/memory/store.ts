import { memoryDirectory } from './directory';
import { MemoryJobs } from './jobs';
import { MemoryReader } from './reader';
import { MemoryTransaction } from './transaction';

export function memoryStore() {
  const organisations = new Map();
  const referenceNumbers = new Map();
  const turns = new Map();
  const jobs = new MemoryJobs();

  async function transact(orgId, work) {
    const tx = new MemoryTransaction(orgId, organisations.get(orgId), referenceNumbers);
    const result = await work(tx);
    if (tx.touched.size > 0) organisations.set(orgId, tx.tables);
    jobs.add(tx.jobs);
    return result;
  }

  return {
    jobs,
    transaction(orgId, work) {
      const turn = Promise.resolve(turns.get(orgId)).then(() => transact(orgId, work));
      turns.set(
        orgId,
        turn.catch(() => {}),
      );
      return turn;
    },
    snapshot: (orgId, work) => work(new MemoryReader(orgId, organisations.get(orgId) ?? new Map())),
    directory: memoryDirectory(organisations),
    async runJobs(handlers) {
      jobs.start(handlers);
      return jobs;
    },
    countWaitingRequests: () => 0,
    hasQueuedRequestWithin: () => false,
    close: async () => {},
  };
}
