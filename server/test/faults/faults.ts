import fc from 'fast-check';

/** Each function takes `{ server, cluster, mailServer, volume }`. A fault lasts from 1 s to `maxDurationMs`. */
export const faultKinds = [
  {
    name: 'Server killed',
    maxDurationMs: 3000,
    inject: ({ server }) => server.stop('SIGKILL'),
    repair: ({ server }) => server.start(),
  },
  {
    name: 'PostgreSQL restarted',
    maxDurationMs: 3000,
    inject: ({ cluster }) => cluster.stop('fast'),
    repair: ({ cluster }) => cluster.start(),
  },
  {
    name: 'PostgreSQL crashed',
    maxDurationMs: 3000,
    inject: ({ cluster }) => cluster.stop('immediate'),
    repair: ({ cluster }) => cluster.start(),
  },
  {
    name: 'PostgreSQL stalled',
    // The range spans the server's 10 s database timeout.
    maxDurationMs: 18_000,
    inject: ({ cluster }) => cluster.freeze(),
    repair: ({ cluster }) => cluster.unfreeze(),
  },
  {
    name: 'SMTP down',
    maxDurationMs: 8000,
    inject: ({ mailServer }) => mailServer.stop(),
    repair: ({ mailServer }) => mailServer.start(),
  },
  {
    name: 'Volume full',
    maxDurationMs: 4000,
    inject: ({ volume }) => volume.fillFreeSpace(),
    repair: ({ volume }) => volume.releaseFreeSpace(),
  },
];

/** Returns `faultCount` faults. Each round holds every kind once, in an order that `seed` determines. */
export function planFaults(faultCount, seed) {
  const sampleValues = (arbitrary) => fc.sample(arbitrary, { seed, numRuns: faultCount, unbiased: true });
  const kinds = sampleValues(fc.shuffledSubarray(faultKinds, { minLength: faultKinds.length })).flat();
  const parameters = sampleValues(fc.record({ durationPercent: fc.nat(100), serverIndex: fc.nat(1) }));
  return parameters.map(({ durationPercent, serverIndex }, index) => {
    const kind = kinds[index];
    return { kind, serverIndex, durationMs: 1000 + ((kind.maxDurationMs - 1000) * durationPercent) / 100 };
  });
}
