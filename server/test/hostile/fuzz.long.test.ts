import { describeFuzzing } from './describe-fuzzing';

const seeds = (process.env.FUZZ_SEEDS ?? '2').split(',').map(Number);
const requestsPerRoute = Number(process.env.FUZZ_REQUESTS ?? 20);
const totals = {};

function addToTotals({ statusCounts }) {
  for (const [status, count] of Object.entries(statusCounts)) totals[status] = (totals[status] ?? 0) + count;
}

for (const seed of seeds) describeFuzzing({ seed, requestsPerRoute, onResult: addToTotals });

afterAll(() => void process.stdout.write(`Responses by status: ${JSON.stringify(totals)}\n`));
