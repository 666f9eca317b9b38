import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { aComplaint, anIncident, files } from '../../../server/test/samples';
import { createLab } from './lab';
import { mishaps } from './network';

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

function seeded(seed) {
  // A Lehmer generator. The seed is hashed, since neighbouring states give related numbers.
  const modulus = 2 ** 31 - 1;
  let state = 1 + Number.parseInt(sha256(String(seed)).slice(0, 7), 16);
  function random() {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }
  return { random, oneOf: (choices) => choices[Math.floor(random() * choices.length)] };
}

const eventsPerSchedule = 24;
const mostStepsBetweenEvents = 40;
const allMishaps = { ...mishaps, silence: (serve) => serve().then(() => 'silence') };

/**
 * Two workers share a device through a run of bad luck chosen by the seed. Then the luck turns, each signs in, and
 * the app is left alone. Throws unless every report that was shown as queued has arrived once, whole, under its
 * author. Adds what happened to `tally`.
 */
export async function runSchedule(server, seed, tally) {
  const { random, oneOf } = seeded(seed);
  const count = (what) => tally.set(what, (tally.get(what) ?? 0) + 1);
  const provider = await server.provider();
  const people = [provider.staff, provider.compliance];
  const home = oneOf(['storage', 'cookie']);
  const tabCount = home === 'cookie' ? oneOf([1, 2]) : 1;
  const lab = createLab(server, people, { random, home, clockErrorMs: oneOf([0, 0, -400, 400]) * 86_400_000 });
  const badLuck = oneOf([0.1, 0.25, 0.5]);
  const reports = [];

  const launch = () => Array.from({ length: tabCount }, lab.openTab);
  const sessionIn = (tab) => tab.store.getState().session;
  const refused = (error) => {
    if (typeof error.status !== 'number') lab.crashes.push(error);
  };

  function write(tab) {
    const { session, outbox } = tab.store.getState();
    const authorId = session.user?.id ?? oneOf(outbox.authors)?.id;
    if (!outbox.ready || !authorId) return;
    const [clientId, register] = [`r${reports.length}`, oneOf(['incidents', 'complaints'])];
    const report = {
      clientId,
      register,
      authorId,
      values: register === 'incidents' ? anIncident({ reportable: random() < 0.5 }) : aComplaint(),
      files: Array.from({ length: oneOf([0, 1, 1, 2]) }, (_, index) => ({
        ...files.pdf,
        bytes: Buffer.from(`${files.pdf.bytes}% ${clientId} ${index}`),
      })),
      // Stays so if the app dies before it answers, and the report may then arrive or not.
      shownAs: 'nothing',
    };
    reports.push(report);
    lab.write({ id: authorId }, report, tab).then(
      () => Object.assign(report, { shownAs: 'queued' }),
      (error) => refused(error) ?? Object.assign(report, { shownAs: 'not saved' }),
    );
  }

  const signIn = (tab) => lab.signIn(oneOf(people), tab).catch(refused);
  const upsets = {
    restart: () => lab.kill() ?? launch(),
    'full disk': () => Object.assign(lab.disk, { full: true }),
    'no network': () => lab.setConnected(false),
    'change of user': (tab) => void tab.session.signOut().then(() => signIn(tab)),
    'sign-in ended': () => lab.endSignInsOf(oneOf(people)),
    'token expired': () => server.clock.advance({ minutes: 20 }),
    foreground: (tab) => tab.wake(),
  };

  function requirePrivacy(tab) {
    const { session, outbox } = tab.store.getState();
    for (const { clientId } of outbox.reports) {
      const { authorId } = reports.find((report) => report.clientId === clientId);
      assert.equal(authorId, session.user?.id, `${clientId} is on the screen of someone who did not write it`);
    }
  }

  launch();
  await lab.finish(signIn(lab.app));
  lab.interfere = () => {
    if (random() >= badLuck) return undefined;
    const name = oneOf(Object.keys(allMishaps));
    count(name);
    return allMishaps[name];
  };

  for (let event = 0; event < eventsPerSchedule; event++) {
    const tab = oneOf(lab.tabs);
    if (random() < 0.4) lab.disk.full = false;
    if (random() < 0.4) lab.setConnected(true);
    if (sessionIn(tab).status === 'signedOut' && random() < 0.5) void signIn(tab);
    else if (random() < 0.3) write(tab);
    else if (random() < 0.6) {
      const name = oneOf(Object.keys(upsets));
      count(name);
      await upsets[name](tab);
    }
    for (let steps = Math.floor(random() * mostStepsBetweenEvents); steps > 0; steps--) {
      if (!(await lab.step()) || random() < 0.02) lab.tick(30_000);
      lab.tabs.forEach(requirePrivacy);
    }
  }

  lab.interfere = () => undefined;
  lab.setConnected(true);
  // A device that stays full must still empty its queue.
  lab.disk.full = random() < 0.2;
  const leaveAlone = () => lab.settle({ seconds: 600 });
  // A tab hears of another's doings when it comes to the front. One on its own is given no nudge.
  if (tabCount > 1) lab.app.wake();
  await leaveAlone();
  // Whoever is signed in already needs to do nothing at all.
  for (const person of people.filter(({ id }) => sessionIn(lab.app).user?.id !== id)) {
    await lab.finish(lab.signIn(person));
    await leaveAlone();
  }
  lab.kill();

  assert.deepEqual(lab.crashes, []);
  for (const person of people)
    assert.deepEqual(lab.storedKeys(person, 'report/'), [], 'A report is stuck in the queue');
  await requireArrived(server, provider, reports, count);
}

async function requireArrived(server, { admin }, reports, count) {
  const headers = { authorization: `Bearer ${admin.token()}` };
  const all = async (name) => (await server.http.inject({ url: `/${name}?limit=500`, headers })).json().items;
  const [incidents, complaints, documents, tasks] = await Promise.all(
    ['incidents', 'complaints', 'documents', 'tasks'].map(all),
  );
  let accounted = 0;
  for (const { clientId, register, authorId, files: sent, shownAs } of reports) {
    const records = { incidents, complaints }[register].filter((record) => record.clientId === clientId);
    const allowed = { queued: [1], 'not saved': [0], nothing: [0, 1] }[shownAs];
    assert.ok(allowed.includes(records.length), `${clientId}, shown as ${shownAs}, arrived ${records.length} times`);
    for (const record of records) {
      const ids = [record, ...record.followUps].flatMap(({ documentIds }) => documentIds);
      const held = ids.map((id) => documents.find((document) => document.id === id).sha256);
      assert.equal(record.reporterId, authorId, `${clientId} arrived under another's name`);
      assert.equal(
        String(held.sort()),
        String(sent.map(({ bytes }) => sha256(bytes)).sort()),
        `${clientId}'s files differ`,
      );
      accounted++;
      count('report arrived');
      for (const _ of sent) count('file arrived');
    }
  }
  assert.equal(incidents.length + complaints.length, accounted, 'The server holds a report that nobody wrote');
  assert.ok(
    documents.every(({ uploadedAt }) => uploadedAt),
    'A file was announced twice, or never sent',
  );
  const notifyTasks = tasks.filter(({ duty }) => duty === 'notify');
  assert.equal(notifyTasks.length, incidents.filter(({ reportable }) => reportable).length, 'Notify tasks differ');
}
