import { setImmediate } from 'node:timers/promises';
import { describeApi } from '../../test/describe-api';
import { waitUntil } from '../../test/wait';
import { createRateLimiter } from './rate-limit';

const requestsPerMinute = 20;

describeApi(
  'admission control',
  (t) => {
    const setQueueLength = (length) => jest.spyOn(t.services.store, 'countWaitingRequests').mockReturnValue(length);
    afterEach(() => jest.restoreAllMocks());

    async function exhaustLimit(user) {
      for (let count = 0; count < requestsPerMinute; count++) await user.get('/tasks').expect(200);
    }

    test('a user past the rate limit gets 429 with Retry-After', async () => {
      await exhaustLimit(t.staff);
      await t.staff.get('/tasks').expect(429).expect('retry-after', '60');
    });

    test('the rate limit does not affect another user at the same address', async () => {
      await exhaustLimit(t.staff);
      await t.compliance.get('/tasks').expect(200);
    });

    test('the rate limit resets after a minute', async () => {
      await exhaustLimit(t.staff);
      t.clock.advance({ minutes: 1 });
      await t.staff.get('/tasks').expect(200);
    });

    test('the rate limit counts requests to other servers', async () => {
      const otherServerLimiter = createRateLimiter(t.services, requestsPerMinute);
      for (let count = 1; count < requestsPerMinute; count++) otherServerLimiter.countRequest(t.staff.user.authSubject);
      await setImmediate();
      await t.staff.get('/tasks').expect(200);
      await t.staff.get('/tasks').expect(429);
    });

    test('a full connection queue gives 503 with Retry-After', async () => {
      setQueueLength(500);
      await t.staff.get('/tasks').expect(503).expect('retry-after', '5');
    });

    test('sustained event-loop delay gives 503', async () => {
      let elapsedMs = performance.now();
      jest.spyOn(performance, 'now').mockImplementation(() => {
        elapsedMs += 1500;
        return elapsedMs;
      });
      const getRejection = async () => (await t.staff.get('/tasks')).error;
      expect(await waitUntil(getRejection, { timeoutMs: Number.POSITIVE_INFINITY })).toMatchObject({ status: 503 });

      jest.restoreAllMocks();
      await waitUntil(async () => (await t.staff.get('/tasks')).ok);
    });

    test('anonymous requests are shed before authenticated ones', async () => {
      setQueueLength(250);
      await t.anonymous.post('/auth/sign-in', {}).expect(503);
      await t.staff.get('/tasks').expect(200);
    });

    test.each(['/health/live', '/health/ready'])('%s is never shed', async (path) => {
      setQueueLength(500);
      await t.anonymous.get(path).expect(200);
    });
  },
  { stores: ['memory'], requestsPerMinute },
);
