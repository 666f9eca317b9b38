import { startTestServer } from '../server';
import { runBackgroundWork, sendGeneratedRequests } from './fuzz';

export function describeFuzzing({ seed, requestsPerRoute, onResult }) {
  const timeoutMs = requestsPerRoute * 120_000;

  describe(`${requestsPerRoute} generated requests for each route, seed ${seed}`, () => {
    let server;
    let org;
    let result;

    beforeAll(async () => {
      server = await startTestServer();
      org = await server.provider();
      result = await sendGeneratedRequests(server, org, { seed, requestsPerRoute });
      onResult?.(result);
    }, timeoutMs);

    afterAll(() => server.close());

    test('none gets a 5xx', () => {
      expect(result.failures).toEqual([]);
    });

    test('many pass validation and are stored', () => {
      expect(result.statusCounts[201]).toBeGreaterThan(requestsPerRoute * 5);
    });

    test(
      'jobs, an export and an integrity check succeed on what was stored',
      async () => {
        expect(await runBackgroundWork(server, org)).toEqual({ findings: [], loggedErrors: [] });
      },
      timeoutMs,
    );
  });
}
