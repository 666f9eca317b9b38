import { modules } from '@compliance/domain/modules';
import { describeApi } from '../../test/describe-api';

describeApi('a new organisation', (t) => {
  test('acceptance check 2: each module starts with no records', async () => {
    expect(modules.length).toBeGreaterThanOrEqual(7);
    for (const { name } of modules) {
      expect(await t.admin.read(`/${name}`)).toMatchObject({ items: [], nextCursor: null });
    }
  });
});
