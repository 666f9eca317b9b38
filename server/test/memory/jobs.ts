/** Runs each job as soon as it is due. One that fails, or is due later, waits for `hurry`. */
export class MemoryJobs {
  waiting = [];
  running = new Set();
  handlers = undefined;

  add(jobs) {
    this.waiting.push(...jobs);
    if (!this.handlers) return;
    const due = this.waiting.filter(({ dueMs }) => dueMs <= Date.now());
    this.waiting = this.waiting.filter((job) => !due.includes(job));
    for (const job of due) {
      const run = Promise.resolve()
        .then(() => this.handlers.find(({ name }) => name === job.name).run(job.payload))
        .catch(() => this.waiting.push({ ...job, dueMs: Number.POSITIVE_INFINITY }))
        .finally(() => this.running.delete(run));
      this.running.add(run);
    }
  }

  start(handlers) {
    this.handlers = handlers;
    this.add([]);
  }

  async stop() {
    await this.settle();
    this.handlers = undefined;
  }

  hurry() {
    this.add(this.waiting.splice(0).map((job) => ({ ...job, dueMs: 0 })));
  }

  async settle() {
    while (this.running.size > 0) await Promise.all(this.running);
  }
}
