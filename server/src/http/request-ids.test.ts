import { unavailable } from '@compliance/domain/records/problem';
import { describeApi } from '../../test/describe-api';

const uuidPattern = /^[\da-f-]{36}$/;
const proxyRequestId = '0123456789abcdef0123456789abcdef';

describeApi(
  'request ids',
  (t) => {
    afterEach(() => jest.restoreAllMocks());

    test('an error response has one', () => t.anonymous.get('/incidents').expect('x-request-id', uuidPattern));

    test("a proxy's id is kept", () =>
      t.anonymous.get('/health').set('x-request-id', proxyRequestId).expect('x-request-id', proxyRequestId));

    test('an id that is not hexadecimal is replaced', () =>
      t.anonymous
        .get('/health')
        .set('x-request-id', 'text that must not be logged')
        .expect('x-request-id', uuidPattern));

    test('the log line of a failed request has the same id', async () => {
      jest.spyOn(t.services.files, 'getFreeBytes').mockRejectedValue(unavailable());
      const response = await t.anonymous.get('/health/ready');
      expect(JSON.parse(t.log.at(-1)).reqId).toBe(response.headers['x-request-id']);
    });
  },
  { stores: ['memory'] },
);
