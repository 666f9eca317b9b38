import { describeApi } from '../../test/describe-api';
import { acknowledge, approvedPolicy, draftPolicy, publish } from '../../test/policies';

describeApi('policy versions', (t) => {
  const at = (policy) => `/policies/${policy.id}`;
  const nextOf = (policy, values) => t.compliance.create(`${at(policy)}/versions`, values);
  const statusesOf = async ({ seriesId }) =>
    (await t.admin.read('/policies', { seriesId, sort: 'version' })).items.map(({ status }) => status);
  const patch = (user, policy, changes) => user.patch(at(policy), { updatedAt: policy.updatedAt, ...changes });

  test('acceptance check 7: publishing v2 archives v1, and staff have not acknowledged v2', async () => {
    const first = await approvedPolicy(t);
    await acknowledge(t.staff, first);
    expect(await t.staff.read(at(first))).toMatchObject({ version: 1, acknowledged: true });

    const second = await publish(t, await nextOf(first));

    expect(await statusesOf(first)).toEqual(['archived', 'approved']);
    expect(await t.staff.read(at(second))).toMatchObject({ version: 2, acknowledged: false, approvedBy: t.admin.id });
    expect((await t.auditor.read('/acknowledgements')).items).toMatchObject([
      { policyId: first.id, version: 1, userId: t.staff.id },
    ]);
  });

  test('the approved version stays in force, and is all that staff see, while the next is a draft', async () => {
    const first = await approvedPolicy(t);
    const { id: documentId } = await t.compliance.upload();
    const second = await nextOf(first, { documentId, whatChanged: 'Adds photos' });

    expect(second).toMatchObject({ title: first.title, status: 'draft', nextReviewDate: '2028-01-07' });
    expect((await t.staff.read('/policies')).items).toMatchObject([{ id: first.id, status: 'approved' }]);
    await t.staff.get(at(second)).expect(404);
    await t.staff.get(`/documents/${documentId}/url`).expect(404);
    await t.staff.get(`/documents/${first.documentId}/url`).expect(200);

    await publish(t, second);
    await t.auditor.get(`/documents/${first.documentId}/url`).expect(200);
  });

  test('only a director approves, and only what has been submitted', async () => {
    const draft = await draftPolicy(t);
    await patch(t.admin, draft, { status: 'approved' }).expect(400);
    const pending = await t.compliance.change(at(draft), { status: 'pending_approval' });

    for (const user of [t.compliance, t.staff, t.auditor])
      await patch(user, pending, { status: 'approved' }).expect(403);
    expect((await t.admin.read('/policies', { view: 'toApprove' })).items).toMatchObject([{ id: draft.id }]);
  });

  test('a policy cannot be created as approved', async () => {
    const draft = await draftPolicy(t, { status: 'approved', approvedBy: t.admin.id, version: 7 });
    expect(draft).toMatchObject({ status: 'draft', approvedBy: null, version: 1 });
  });

  test('a director approves only the file that they saw', async () => {
    const seen = await t.compliance.change(at(await draftPolicy(t)), { status: 'pending_approval' });
    await t.compliance.change(at(seen), { documentId: (await t.compliance.upload()).id });
    await patch(t.admin, seen, { status: 'approved' }).expect(409);
  });

  test('a director sends a version back with a comment, which approval clears', async () => {
    const pending = await t.compliance.change(at(await draftPolicy(t)), { status: 'pending_approval' });
    await patch(t.compliance, pending, { status: 'draft', comment: 'No' }).expect(403);
    expect((await patch(t.admin, pending, { status: 'draft' }).expect(400)).body.detail).toBe(
      'Say what needs to change.',
    );

    const returned = await t.admin.change(at(pending), { status: 'draft', comment: 'Name the privacy officer.' });

    expect(returned).toMatchObject({ status: 'draft', comment: 'Name the privacy officer.' });
    expect(await publish(t, returned)).toMatchObject({ comment: '', inForceFrom: '2027-01-07' });
  });

  test('an approved policy is read-only, and only a director can archive it', async () => {
    const policy = await approvedPolicy(t);
    for (const changes of [{ title: 'Other' }, { status: 'draft' }, { status: 'archived', title: 'Other' }]) {
      const { body } = await patch(t.admin, policy, changes).expect(400);
      expect(body.detail).toBe('An approved policy is read-only. Start a new version to change it.');
    }
    await t.admin.delete(at(policy)).expect(400);
    await patch(t.compliance, policy, { status: 'archived' }).expect(403);

    const retired = await t.admin.change(at(policy), { status: 'archived' });

    await patch(t.admin, retired, { status: 'approved' }).expect(400);
    expect(await nextOf(retired)).toMatchObject({ version: 2 });
  });

  test('a deleted draft can be restored until another takes its number', async () => {
    const first = await approvedPolicy(t);
    const abandoned = await nextOf(first);
    await t.compliance.delete(at(abandoned)).expect(200);
    await t.compliance.post(`${at(abandoned)}/restore`).expect(200);
    await t.compliance.delete(at(abandoned)).expect(200);

    expect(await nextOf(first)).toMatchObject({ version: 2 });
    await t.compliance.post(`${at(abandoned)}/restore`).expect(400);
  });

  test('twenty clients starting a version, and then approving it, leave one approved version', async () => {
    const first = await approvedPolicy(t);
    const twenty = async (call) =>
      (await Promise.all(Array.from({ length: 20 }, call))).sort((a, b) => a.status - b.status);

    const started = await twenty(() => t.compliance.post(`${at(first)}/versions`, {}));
    const pending = await t.compliance.change(at(started[0].body), { status: 'pending_approval' });
    const approvals = await twenty(() => patch(t.admin, pending, { status: 'approved' }));

    expect(started.map(({ status }) => status)).toEqual([201, ...Array(19).fill(400)]);
    expect(approvals.map(({ status }) => status)).toEqual([200, ...Array(19).fill(409)]);
    expect(await statusesOf(first)).toEqual(['archived', 'approved']);
  });
});
