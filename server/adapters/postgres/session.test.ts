import { users } from '@compliance/domain/users/user';
import { describeApi } from '../../test/describe-api';
import { waitUntil } from '../../test/wait';

describeApi(
  'the commit of a transaction that has not written',
  (t) => {
    const findUsers = (query) => t.services.store.transaction(t.org.id, (tx) => tx.find(users, query));
    const countLocks = async (mode) => {
      const statement = `SELECT FROM pg_locks WHERE relation = 'users'::regclass AND mode = $1
        AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`;
      return (await t.sql(statement, [mode])).length;
    };

    test('is sent although no other statement follows', async () => {
      await findUsers();
      await waitUntil(async () => (await countLocks('AccessShareLock')) === 0, { timeoutMs: 5000 });
      expect(await countLocks('AccessShareLock')).toBe(0);
    });

    test('is awaited if the transaction has locked a row', async () => {
      await findUsers({ lock: true });
      expect(await countLocks('RowShareLock')).toBe(0);
    });
  },
  { stores: ['postgres'] },
);
