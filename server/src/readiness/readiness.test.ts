import { users } from '@compliance/domain/users/user';
import { describeApi } from '../../test/describe-api';
import { acknowledge, draftPolicy, publish } from '../../test/policies';
import { anObligation } from '../../test/samples';
import { asSystem } from '../context';
import { save } from '../records/save';

describeApi('readiness', (t) => {
  const assessed = async (query) => (await t.auditor.read('/readiness', query)).modules[0].obligations[0];
  const gaps = async (query) => (await assessed(query)).gaps.map(({ kind }) => kind);

  test('each gap comes from the records, goes when they are mended, and is judged as of the day in view', async () => {
    const lastDay = '2027-01-31';
    const draft = await draftPolicy(t, { nextReviewDate: lastDay });
    const { id } = await t.compliance.create(
      '/obligations',
      anObligation({ status: 'met', reviewDate: lastDay, policyIds: [draft.id] }),
    );
    expect(await assessed()).toMatchObject({
      flagged: true,
      gaps: [
        { kind: 'no_owner', register: 'obligations', recordId: id },
        { kind: 'no_evidence', register: 'obligations', recordId: id },
        { kind: 'policy_unapproved', register: 'policies', recordId: draft.id },
      ],
    });

    const evidence = await t.compliance.upload();
    await t.compliance.change(`/documents/${evidence.id}`, { expiresAt: lastDay });
    await t.compliance.change(`/obligations/${id}`, { ownerId: t.compliance.id, evidenceIds: [evidence.id] });
    const policy = await publish(t, draft);
    for (const user of [t.admin, t.compliance]) await acknowledge(user, policy);
    expect((await assessed()).gaps).toMatchObject([
      { kind: 'policy_unread', detail: 'Privacy policy is acknowledged by 2 of 3' },
    ]);

    await acknowledge(t.staff, policy);
    expect(await t.auditor.read('/readiness')).toMatchObject({ total: 1, met: 1, withGaps: 0, flagged: 0 });

    t.clock.set('2027-01-31T13:00:00.000Z');
    expect(await gaps()).toEqual(['evidence_expired', 'review_overdue', 'policy_overdue']);
    expect(await gaps({ asAt: lastDay })).toEqual([]);

    await t.admin.change(`/policies/${policy.id}`, { status: 'archived' });
    expect(await gaps()).toContain('policy_unapproved');
  });

  test('a file that is announced and never sent is no evidence', async () => {
    const awaited = await t.compliance.create('/documents', {
      fileName: 'a.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 9,
    });
    await t.compliance.create('/obligations', anObligation({ ownerId: t.admin.id, evidenceIds: [awaited.id] }));
    expect(await gaps()).toEqual(['no_evidence']);
  });

  test('an owner who has lost access is no owner', async () => {
    await t.admin.create('/obligations', anObligation({ ownerId: t.compliance.id }));
    // Saved directly, because disabling through the API hands the obligation over.
    const { user } = t.compliance;
    await asSystem(t.services, t.org.id, (work) => save(work, users, user, { ...user, active: false }));
    expect(await gaps()).toContain('no_owner');
  });

  test("the standards' modules come first, and a standard with no obligation is named", async () => {
    await t.compliance.create('/obligations', anObligation({ module: 'A funding deed' }));
    await t.admin.create('/standards/load', { registrationGroups: ['0132'], restrictivePractices: false });
    await t.admin.delete(`/obligations/${(await assessed()).id}`).expect(200);

    expect(await t.compliance.read('/readiness')).toMatchObject({
      total: 27,
      modules: [{ module: 'Core module', total: 23 }, { total: 3 }, { module: 'A funding deed' }],
      missingStandards: [{ commonNumber: '1.1' }],
    });
    expect(await t.auditor.read('/readiness', { asAt: '2020-01-01' })).toMatchObject({
      total: 0,
      missingStandards: [],
    });
    await t.staff.get('/readiness').expect(403);
  });

  test('first steps are ticked by the records themselves', async () => {
    expect(await t.admin.read('/first-steps')).toEqual({
      standards: false,
      registration: false,
      team: true,
      onCall: false,
      policies: false,
      workers: false,
    });
    await t.admin.create('/standards/load', { registrationGroups: ['0120'], restrictivePractices: false });
    await t.admin.change('/organisation', { registrationEndsOn: '2029-01-01', onCallPhone: '0491 570 006' });
    await draftPolicy(t);
    await t.admin.create('/workers', { name: 'Lee Tran' });
    expect(Object.values(await t.admin.read('/first-steps'))).not.toContain(false);
  });
});
