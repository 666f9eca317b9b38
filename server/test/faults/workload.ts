import { hash, randomBytes, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { anIncident, aRisk, files } from '../samples';
import { waitUntil } from '../wait';

const clientsPerScenario = 3;
const retryDelayMs = 200;
const requestTimeoutMs = 60_000;

const buildReport = (values) => anIncident({ occurredAt: new Date(Date.now() - 60_000).toISOString(), ...values });

/** Clients that write continuously, and record what the servers acknowledged. Each write carries a unique marker. */
export class Workload {
  acknowledged = { reports: [], uploads: [], edits: [], risks: [] };
  statusCounts = {};
  errors = [];
  isStopping = false;

  constructor(provider) {
    this.provider = provider;
  }

  start() {
    const scenarios = [
      { runStep: () => this.sendReport(), pauseMs: 300 },
      { runStep: () => this.createAndEditRisk(), pauseMs: 20 },
    ];
    const clients = scenarios.flatMap((scenario) =>
      Array.from({ length: clientsPerScenario }, () => this.runClient(scenario)),
    );
    this.finished = Promise.all(clients);
  }

  stop() {
    this.isStopping = true;
    return this.finished;
  }

  async runClient({ runStep, pauseMs }) {
    while (!this.isStopping) {
      await runStep().catch((error) => this.errors.push(error.message));
      await setTimeout(pauseMs);
    }
  }

  /** Returns the response body, or undefined after an outage. Throws on any other failure. */
  async sendOnce(request) {
    const response = await request.timeout(requestTimeoutMs).catch((error) => {
      // A server that is killed in the middle of a response resets the connection.
      if (error.code === 'ECONNRESET') return { status: 502 };
      throw error;
    });
    const { status, body, headers } = response;
    this.statusCounts[status] = (this.statusCounts[status] ?? 0) + 1;
    if (response.ok) return body;
    if (status !== 502 && !(status === 503 && headers['retry-after'])) {
      throw new Error(`${request.method} ${request.url} returned ${status}: ${body.detail}`);
    }
    await setTimeout(retryDelayMs);
    return undefined;
  }

  sendUntilAcknowledged(createRequest) {
    return waitUntil(() => this.sendOnce(createRequest()));
  }

  /** Acts as a phone's queue: announces a file, sends the report, then uploads the file, retrying each step. */
  async sendReport() {
    const { staff } = this.provider;
    const marker = randomUUID();
    const { fileName, mimeType } = files.pdf;
    const bytes = Buffer.concat([files.pdf.bytes, randomBytes(50_000)]);
    const announcement = { fileName, mimeType, sizeBytes: bytes.length, clientId: marker };
    const document = await this.sendUntilAcknowledged(() => staff.post('/documents', announcement));

    const report = buildReport({ description: marker, clientId: marker, reportable: true, documentIds: [document.id] });
    const { id } = await this.sendUntilAcknowledged(() => staff.post('/incidents', report));
    this.acknowledged.reports.push({ id, marker });

    await this.sendUntilAcknowledged(() => staff.sendBytes(document, bytes));
    this.acknowledged.uploads.push({ id: document.id, marker, sha256: hash('sha256', bytes) });
  }

  /** Acts as a manager at a desk, whose requests are not retried. */
  async createAndEditRisk() {
    const { compliance } = this.provider;
    const risk = await this.sendOnce(compliance.post('/risks', aRisk({ title: randomUUID() })));
    if (!risk) return;
    this.acknowledged.risks.push({ id: risk.id, marker: risk.title });

    const changes = { updatedAt: risk.updatedAt, category: randomUUID() };
    const editedRisk = await this.sendOnce(compliance.patch(`/risks/${risk.id}`, changes));
    if (editedRisk) this.acknowledged.edits.push({ id: risk.id, marker: changes.category });
  }
}
