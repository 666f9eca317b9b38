import { rename } from 'node:fs/promises';
import { describeApi } from '../../test/describe-api';

describeApi(
  'health checks',
  (t) => {
    async function getStatusWithoutVolume(path) {
      await rename(t.filesDir, `${t.filesDir}.moved`);
      const { status } = await t.anonymous.get(path);
      await rename(`${t.filesDir}.moved`, t.filesDir);
      return status;
    }

    test.each(['/health', '/health/live', '/health/ready'])('%s passes on a healthy server', (path) =>
      t.anonymous.get(path).expect(200, { status: 'ok' }),
    );

    test('readiness fails without the volume', async () => {
      expect(await getStatusWithoutVolume('/health/ready')).toBe(503);
    });

    test('liveness passes without the volume', async () => {
      expect(await getStatusWithoutVolume('/health/live')).toBe(200);
    });
  },
  { stores: ['memory'] },
);
