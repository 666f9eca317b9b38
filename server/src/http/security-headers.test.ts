import { describeApi } from '../../test/describe-api';

describeApi(
  'security headers',
  (t) => {
    test.each(['/health', '/incidents', '/unknown', '/incidents/%FF'])('the response to %s has them', async (url) => {
      const { headers } = await t.http.inject({ url });
      expect(headers).toMatchObject({
        'strict-transport-security': 'max-age=31536000; includeSubDomains',
        'x-content-type-options': 'nosniff',
        'referrer-policy': 'no-referrer',
        'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
      });
    });
  },
  { stores: ['memory'] },
);
