import { describeApi } from '../../test/describe-api';
import { draftPolicy } from '../../test/policies';

describeApi('policy approval mail', (t) => {
  /** Returns the mail that this change alone sends. */
  async function changeStatus(user, policy, changes) {
    await t.settle();
    t.mail.messages = [];
    await user.change(`/policies/${policy.id}`, changes);
    await t.settle();
    return t.mail.messages;
  }
  const submit = (user, policy) => changeStatus(user, policy, { status: 'pending_approval' });

  test('a submission is mailed to the admins', async () => {
    const messages = await submit(t.compliance, await draftPolicy(t));

    expect(messages).toMatchObject([{ to: t.admin.email, subject: 'A policy is waiting for your approval' }]);
  });

  test('nobody is mailed about their own action', async () => {
    expect(await submit(t.admin, await draftPolicy(t))).toEqual([]);
  });

  test.each([
    [{ status: 'draft', comment: 'Add the appeal steps.' }, 'A policy was sent back'],
    [{ status: 'approved' }, 'A policy was approved'],
  ])('the decision %j is mailed to the submitter, without content', async (decision, subject) => {
    const [policy, submitter] = [await draftPolicy(t), await t.org.addUser('compliance')];
    await submit(submitter, policy);

    const messages = await changeStatus(t.admin, policy, decision);

    expect(messages).toMatchObject([{ to: submitter.email, subject }]);
    expect(messages[0].text).not.toMatch(/Privacy|appeal/);
  });
});
