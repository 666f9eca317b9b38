import { describeApi } from '../../test/describe-api';
import { aConflict } from '../../test/samples';

describeApi('conflicts of interest', (t) => {
  const add = (values) => t.compliance.create('/conflicts', aConflict(values));
  const listed = async (view) => (await t.auditor.read('/conflicts', { view })).items.map(({ reference }) => reference);

  test('is reviewed until it ends', async () => {
    const { id } = await add({ reviewDate: '2027-01-06' });
    await add({ person: 'Wei Chen' });
    expect(await listed('reviewOverdue')).toEqual(['COI-0001']);
    expect((await t.admin.read('/dashboard/key-dates')).items).toMatchObject([{ title: 'COI-0002 Wei Chen' }]);
    await t.admin.change(`/conflicts/${id}`, { endedOn: '2027-01-07' });
    expect(await Promise.all(['reviewOverdue', 'current', 'ended'].map(listed))).toEqual([
      [],
      ['COI-0002'],
      ['COI-0001'],
    ]);
  });

  test('refuses dates that cannot be, and one that is not managed', async () => {
    await expect(add({ endedOn: '2027-01-08' })).rejects.toThrow('once the conflict has ended');
    await expect(add({ declaredOn: '2027-01-08' })).rejects.toThrow('in the future');
    await expect(add({ declaredOn: '2027-01-05', endedOn: '2027-01-04' })).rejects.toThrow('before it was declared');
    await expect(add({ management: ' ' })).rejects.toThrow('How it is managed is required');
  });

  test('an auditor can export it but not change it, and staff cannot see it', async () => {
    await add();
    expect((await t.auditor.get('/conflicts.csv').expect(200)).text).toContain('Noor Haddad');
    await t.auditor.post('/conflicts', aConflict()).expect(403);
    await t.staff.get('/conflicts').expect(403);
  });
});
