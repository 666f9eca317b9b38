import { describeApi } from '../../../server/test/describe-api';
import { createLab } from './lab';

/** Like `describeApi`, with `t.lab`: a device on which the staff member has signed in. */
export function describeLab(name, suite, options) {
  describeApi(
    name,
    (t) => {
      beforeEach(async () => {
        t.lab = createLab(t, [t.staff, t.compliance, t.auditor], options);
        await t.lab.restart();
        await t.lab.finish(t.lab.signIn(t.staff));
      });
      afterEach(() => {
        t.lab.kill();
        expect(t.lab.crashes).toEqual([]);
      });
      suite(t);
    },
    { stores: ['memory'] },
  );
}

/** For `lab.interfere`: gives this reply to requests whose method, path and body fit the pattern. */
export const answering =
  (pattern, reply) =>
  ({ method, path, body = '' }) =>
    pattern.test(`${method} ${path} ${body}`) ? async () => reply : undefined;
