import { anIncident } from '../../../server/test/samples';
import { version } from '../../package.json';
import { answering, describeLab } from '../../test/simulation/describe-lab';
import { mishaps, problem } from '../../test/simulation/network';

describe.each(['storage', 'cookie'])('with the refresh token in %s', (home) => {
  describeLab(
    'the session',
    (t) => {
      const signInsOnServer = async () =>
        (await t.staff.read('/me/sign-ins')).items.filter(({ device }) => device === 'Simulated');

      test('starts with no network, and an access token running out meanwhile signs nobody out', async () => {
        t.lab.setConnected(false);
        t.clock.advance({ minutes: 20 });
        await t.lab.restart();
        expect(t.lab.state.session).toMatchObject({ status: 'signedIn', user: { id: t.staff.id } });
        t.lab.setConnected(true);
        expect(await t.lab.finish(t.lab.app.send('GET', '/me'))).toMatchObject({ user: { id: t.staff.id } });
      });

      test.each(Object.keys(mishaps))('"%s" on refreshing does not end the sign-in', async (name) => {
        t.clock.advance({ minutes: 20 });
        t.lab.interfere = ({ path }) => (path === '/auth/refresh' ? mishaps[name] : undefined);
        await t.lab.restart();
        t.lab.interfere = () => undefined;
        await t.lab.settle({ seconds: 120 });
        expect(t.lab.state).toMatchObject({ session: { status: 'signedIn' }, connection: { reachable: true } });
      });

      test('two tabs that need a token at once refresh it once', async () => {
        t.lab.openTab();
        await t.lab.settle();
        t.clock.advance({ minutes: 20 });
        t.lab.requests.length = 0;
        const asks = t.lab.tabs.flatMap((tab) => [tab.send('GET', '/me'), tab.send('GET', '/tasks')]);
        await t.lab.finish(Promise.all(asks));
        expect(t.lab.requests.filter((request) => request.includes('/auth/'))).toEqual(['POST /auth/refresh']);
      });

      test('a tab left open never acts as the user who signed in from another', async () => {
        const other = t.lab.openTab();
        await t.lab.finish(other.session.signOut().then(() => t.lab.signIn(t.compliance, other)));
        const sending = t.lab.app.send('POST', '/incidents', anIncident());
        await expect(t.lab.finish(sending)).rejects.toThrow('Your sign-in has ended.');
        expect((await t.admin.read('/incidents')).items).toEqual([]);
        expect(t.lab.state.session.user.id).toBe(t.compliance.id);
      });

      test('signing out offline holds across a restart, and reaches the server later', async () => {
        t.lab.setConnected(false);
        await t.lab.finish(t.lab.app.session.signOut());
        expect(await signInsOnServer()).toHaveLength(1);
        await t.lab.restart();
        t.lab.setConnected(true);
        await t.lab.settle();
        expect(t.lab.state.session.status).toBe('signedOut');
        expect(await signInsOnServer()).toEqual([]);
      });

      test('a server that cannot be reached counts as offline until it answers again', async () => {
        t.lab.interfere = answering(/./, 'silence');
        await expect(t.lab.finish(t.lab.app.send('GET', '/me'), { seconds: 15 })).rejects.toMatchObject({ status: 0 });
        expect(t.lab.state.connection).toMatchObject({ connected: true, reachable: false });
        t.lab.interfere = () => undefined;
        await t.lab.settle({ seconds: 2 });
        expect(t.lab.state.connection.reachable).toBe(true);
      });

      test('a write names the release, is not repeated, and throws the refusal with its fields', async () => {
        const seen = [];
        t.lab.interfere = ({ headers }) => void seen.push(headers['x-app-version']);
        const refusal = { status: 400, extras: { errors: [{ field: 'type', message: 'Type is required.' }] } };
        const post = (values) =>
          t.lab.finish(t.lab.app.send('POST', '/incidents', anIncident(values)), { seconds: 60 });
        await expect(post({ type: '' })).rejects.toMatchObject(refusal);
        expect(seen).toEqual([version]);
        t.lab.interfere = answering(/./, problem(503));
        await expect(post()).rejects.toMatchObject({ status: 503 });
        expect(t.lab.requests.filter((request) => request === 'POST /incidents')).toHaveLength(2);
      });

      test('the device forgets a name after 30 days unless a report waits, and never keeps an auditor', async () => {
        const names = () => t.lab.state.outbox.authors.map(({ name }) => name);
        for (const person of [t.compliance, t.auditor]) await t.lab.finish(t.lab.signIn(person));
        await t.lab.finish(t.lab.app.session.signOut());
        await t.lab.finish(t.lab.write(t.staff, { values: anIncident() }));
        expect(names()).toEqual([t.compliance.name, t.staff.name]);
        t.clock.advance({ days: 30 });
        await t.lab.restart();
        expect(names()).toEqual([t.staff.name]);
      });
    },
    { home },
  );
});
