import { runSchedule } from './schedule';

/** Runs the schedule of each seed in turn, closes the server, and answers how often each thing happened. */
export async function simulate(server, firstSeed, lastSeed) {
  const tally = new Map();
  try {
    for (let seed = firstSeed; seed <= lastSeed; seed++) {
      await runSchedule(server, seed, tally).catch((cause) => {
        throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
      });
      server.mail.messages.length = 0;
    }
  } finally {
    await server.close();
  }
  return Object.fromEntries([...tally].sort());
}
