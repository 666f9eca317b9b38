import { aRisk } from '../../../server/test/samples';
import { describeLab } from '../../test/simulation/describe-lab';
import { mishaps } from '../../test/simulation/network';

describeLab('saving a new record', (t) => {
  const saveRisk = () => t.lab.finish(t.lab.app.send('POST', '/risks', aRisk()));
  const countRisks = async () => (await t.admin.read('/risks')).items.length;

  beforeEach(() => t.lab.finish(t.lab.app.session.signOut().then(() => t.lab.signIn(t.compliance))));

  test.each(['lost reply', 'proxy timing out'])('again after "%s" creates one record', async (name) => {
    t.lab.interfere = ({ path }) => (path === '/risks' ? mishaps[name] : undefined);
    await expect(saveRisk()).rejects.toThrow('The server cannot be reached.');
    t.lab.interfere = () => undefined;

    await saveRisk();

    expect(await countRisks()).toBe(1);
  });

  test('again after a success creates a second record', async () => {
    await saveRisk();
    await saveRisk();

    expect(await countRisks()).toBe(2);
  });
});
