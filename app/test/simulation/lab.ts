import { setImmediate as afterPromises } from 'node:timers/promises';
import { is } from '@compliance/domain/records/filter';
import { addMilliseconds } from '@compliance/domain/time/dates';
import { endSignIns } from '../../../server/src/accounts/sign-ins';
import { asSystem } from '../../../server/src/context';
import { oneAtATime } from '../../device/oneAtATime';
import { createSync } from '../../src/sync/createSync';
import { keepFile } from '../../src/sync/files';
import { createDisk, createTestDevice } from '../device';
import { createNetwork } from './network';

/** A real device gives up on an upload that has stopped moving. */
const uploadStallMs = 60_000;

/**
 * The app's real sync logic on a test device, in front of a real server. Every read, write and request waits as
 * a step until the lab takes it, and time passes only when the lab says, so a test decides every ordering.
 * `random` picks among waiting steps; the default takes them in order.
 */
export function createLab(server, people, { random = () => 0, home = 'storage', clockErrorMs = 0 } = {}) {
  const network = createNetwork(server, people);
  let steps = [];
  let timers = [];
  let elapsedMs = 0;
  let exclusively = oneAtATime();
  let connected = true;
  let written = 0;

  const lab = {
    disk: createDisk(),
    tabs: [],
    /** Every request that left the device, as `POST /incidents`. */
    requests: [],
    crashes: [],
    /** Answers what befalls a request, or nothing to let it through. */
    interfere: (_request) => undefined,
    get app() {
      return lab.tabs[0];
    },
    get state() {
      return lab.app.store.getState();
    },
    storedKeys: (owner, prefix = '') =>
      [...(lab.disk.texts.get(owner.id)?.keys() ?? [])].filter((key) => key.startsWith(prefix)),
  };

  lab.openTab = () => {
    const life = exclusively;
    const alive = () => life === exclusively;
    const asStep =
      (work, outlivesApp = false) =>
      (...given) =>
        new Promise((resolve, reject) => {
          const tell = (settle) => (outcome) => alive() && settle(outcome);
          if (alive()) steps.push({ outlivesApp, take: () => work(...given).then(tell(resolve), tell(reject)) });
        });

    const carry = asStep((request) => {
      const serve = () => network.serve(request);
      return lab.interfere(request)?.(serve, request) ?? serve();
    }, true);

    function later(ms, work) {
      const timer = { atMs: elapsedMs + Math.ceil(ms), work };
      if (alive()) timers = [...timers, timer].sort((a, b) => a.atMs - b.atMs);
      return () => {
        timers = timers.filter((other) => other !== timer);
      };
    }

    async function fetch(url, init) {
      const request = network.describe(url, init);
      lab.requests.push(`${request.method} ${request.path}`);
      const abandoned = new Promise((resolve) => {
        const giveUp = () => resolve(null);
        if (init.signal) init.signal.addEventListener('abort', giveUp);
        else later(uploadStallMs, giveUp);
      });
      const answer = connected ? await Promise.race([carry(request), abandoned]) : null;
      const reply = answer === 'silence' ? await abandoned : answer;
      if (!reply) throw new TypeError('Network request failed');
      return network.receive(reply);
    }

    const kit = createTestDevice({
      disk: lab.disk,
      fetch,
      connected,
      serverUrl: server.url,
      refreshTokenHome: home,
      exclusively,
      crashReports: { record: (error) => void lab.crashes.push(error) },
    });
    const { storage, files } = kit.device;
    for (const name of Object.keys(storage)) storage[name] = asStep(storage[name]);
    for (const name of ['discard', 'kept']) files[name] = asStep(files[name]);

    const sync = createSync(kit.device, {
      fetch,
      random,
      now: () => addMilliseconds(server.clock.now(), clockErrorMs),
      later,
    });
    const tab = { ...sync, ...kit, stop: sync.start() };
    lab.tabs.push(tab);
    return tab;
  };

  /** The app dies where it stands. Requests that have left may still arrive. */
  lab.kill = () => {
    exclusively = oneAtATime();
    steps = steps.filter((step) => step.outlivesApp);
    timers = [];
    for (const tab of lab.tabs.splice(0)) tab.stop();
  };

  lab.setConnected = (now) => {
    connected = now;
    for (const tab of lab.tabs) tab.setConnected(now);
  };

  /** Takes one waiting step, and answers whether there was one. */
  lab.step = async () => {
    await afterPromises();
    const [step] = steps.splice(Math.floor(random() * steps.length), 1);
    await step?.take();
    return step !== undefined;
  };

  /** Moves the clocks on, no further than the next timer, which it fires. Answers whether one fired. */
  lab.tick = (mostMs) => {
    const ms = Math.min(mostMs, (timers[0]?.atMs ?? Number.POSITIVE_INFINITY) - elapsedMs);
    elapsedMs += ms;
    server.clock.advance({ seconds: ms / 1000 });
    const due = timers[0]?.atMs === elapsedMs ? timers.shift() : undefined;
    due?.work();
    return due !== undefined;
  };

  /** Lets the app do all that it will in this much time. */
  lab.settle = async ({ seconds = 0 } = {}) => {
    const untilMs = elapsedMs + seconds * 1000;
    for (let taken = 0; (await lab.step()) || lab.tick(untilMs - elapsedMs); taken++) {
      if (taken > 50_000) throw new Error('The app never comes to rest.');
    }
  };

  /** Lets the app come to rest, and answers the outcome of work that it was given. */
  lab.finish = async (work, time) => {
    const [outcome] = await Promise.allSettled([work, lab.settle(time)]);
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value;
  };

  lab.restart = () => {
    lab.kill();
    lab.openTab();
    return lab.settle();
  };

  lab.signIn = ({ email }, tab = lab.app) => tab.session.authenticate('/auth/sign-in', { email });

  lab.endSignInsOf = ({ user }) =>
    asSystem(server.services, user.orgId, (work) => endSignIns(work, user.id, { only: is('device', 'Simulated') }));

  /** Does what a form does from choosing files to pressing Send, and answers the report's client id. */
  lab.write = async (
    author,
    { register = 'incidents', values, files = [], clientId = `r${++written}` },
    tab = lab.app,
  ) => {
    const kept = await Promise.all(files.map((file) => keepFile(author.id, tab.picked(file))));
    await tab.outbox.add(author.id, { clientId, register, values, files: kept });
    return clientId;
  };

  return lab;
}
