import { describeApi, testStart } from '../../test/describe-api';
import { approvedPolicy } from '../../test/policies';
import { files } from '../../test/samples';

describeApi('bringing in existing policies', (t) => {
  async function draftsFrom(...names) {
    const uploaded = await Promise.all(names.map((fileName) => t.compliance.upload({ ...files.pdf, fileName })));
    return (await t.compliance.create('/policies/from-files', { documentIds: uploaded.map(({ id }) => id) })).items;
  }
  const confirming = ({ id, updatedAt, title }, more) => ({
    id,
    updatedAt,
    title,
    version: 4,
    inForceFrom: '2025-07-01',
    nextReviewDate: '2027-07-01',
    ...more,
  });

  test('files become drafts titled from their names, which a director confirms with their own versions and dates', async () => {
    const drafts = await draftsFrom('Privacy_Policy_v3_FINAL.pdf', 'complaints-policy.pdf');
    expect(drafts).toMatchObject([
      { title: 'Complaints policy', version: 1, status: 'draft' },
      { title: 'Privacy Policy', version: 3, status: 'draft' },
    ]);
    const body = { policies: drafts.map((draft) => confirming(draft)) };
    await t.compliance.post('/policies/confirm', body).expect(403);

    await t.admin.post('/policies/confirm', body).expect(200);

    const inForce = {
      status: 'approved',
      version: 4,
      inForceFrom: '2025-07-01',
      approvedBy: t.admin.id,
      approvedAt: testStart,
    };
    expect((await t.staff.read('/policies')).items).toMatchObject([inForce, inForce]);
    expect(await t.compliance.create(`/policies/${drafts[0].id}/versions`)).toMatchObject({ version: 5 });
  });

  test('sending the same documents again adds nothing', async () => {
    const [{ documentId }] = await draftsFrom('A.pdf');
    expect((await t.compliance.create('/policies/from-files', { documentIds: [documentId] })).items).toEqual([]);
  });

  test('one bad row confirms none, and is named', async () => {
    const [good, bad] = await draftsFrom('A.pdf', 'B.pdf');
    const later = await t.compliance.create(`/policies/${(await approvedPolicy(t)).id}/versions`);
    for (const [row, status, words] of [
      [confirming(bad, { inForceFrom: '2027-01-08' }), 400, '"B" cannot already be in force'],
      [confirming(bad, { nextReviewDate: '2025-06-30' }), 400, 'The next review of "B"'],
      [confirming(bad, { updatedAt: '2020-01-01T00:00:00Z' }), 409, 'Someone else'],
      [confirming(later), 400, '"Privacy policy" already has an approved version'],
      [confirming(good), 400, 'only once'],
    ]) {
      const { body } = await t.admin.post('/policies/confirm', { policies: [confirming(good), row] }).expect(status);
      expect(body.detail).toContain(words);
    }
    expect(await t.admin.read(`/policies/${good.id}`)).toMatchObject({ status: 'draft' });
  });

  test('a file that the caller cannot see makes no draft of any', async () => {
    const documentIds = [(await t.compliance.upload()).id, (await t.staff.upload()).id];
    await t.compliance.post('/policies/from-files', { documentIds }).expect(400);
    expect((await t.admin.read('/policies')).items).toEqual([]);
  });
});
