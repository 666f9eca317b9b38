import { startTestServer } from './server';
import { bothStores } from './stores';

/** Thursday 7 January 2027, noon in Sydney. */
export const testStart = '2027-01-07T01:00:00.000Z';

/**
 * Runs a suite on each store. `t` is the test server. Each test starts at `testStart` with an empty mailbox
 * and a new organisation, `t.org`, whose users are `t.admin`, `t.compliance`, `t.staff` and `t.auditor`.
 */
export function describeApi(name, suite, { stores = bothStores, ...options } = {}) {
  describe.each(stores)(`${name} (%s)`, (store) => {
    const t = {};
    beforeAll(async () => void Object.assign(t, await startTestServer({ store, ...options })));
    afterAll(() => t.close?.());
    beforeEach(async () => {
      await t.settle();
      t.clock.set(testStart);
      Object.assign(t.mail, { messages: [], down: false });
      const org = await t.provider();
      const { admin, compliance, staff, auditor } = org;
      Object.assign(t, { org, admin, compliance, staff, auditor });
    });
    suite(t);
  });
}
