import { describeApi } from '../../test/describe-api';
import { asSystem } from '../context';
import { findEntries } from './histories';
import { logEvent } from './log';

describeApi("a record's history", (t) => {
  test("is loaded without a user's sign-ins", async () => {
    await asSystem(t.services, t.org.id, (work) => logEvent(work, 'sign_in', 'users', t.staff.id));
    const entries = await asSystem(t.services, t.org.id, ({ tx }) => findEntries(tx, [t.staff.id]));
    expect(entries).toMatchObject([{ action: 'create' }]);
  });
});
