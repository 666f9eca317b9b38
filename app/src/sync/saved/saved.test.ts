import { randomUUID } from 'node:crypto';
import { momentAt } from '@compliance/domain/time/dates';
import { anIncident, aTask } from '../../../../server/test/samples';
import { answering, describeLab } from '../../../test/simulation/describe-lab';
import { problem } from '../../../test/simulation/network';
import { api } from '../api';
import { listFromSaved } from './lists';
import { readManagers } from './managers';
import { savedLimits } from './savedData';

describeLab('saved data', (t) => {
  function ask(url) {
    const { id: userId, role } = t.lab.state.session.user;
    const question = { url, userId, role, save: true };
    return t.lab.app.store.dispatch(api.endpoints.get.initiate(question, { forceRefetch: true })).unwrap();
  }
  const read = (url, time) => t.lab.finish(ask(url), time);
  const answers = (section) => t.lab.state.saved.sections[section] ?? [];
  const onDevice = (name, params = {}) =>
    listFromSaved(
      answers(name),
      `/${name}`,
      params,
      t.lab.state.session.user,
      momentAt(t.clock.now(), 'Australia/Sydney'),
    );
  const idsOf = (page) => page.items.map(({ id }) => id);

  const requestPeople = () => t.lab.finish(t.lab.app.send('GET', '/people'));

  test('an unchanged people list is reused after a 304', async () => {
    const firstResponse = await requestPeople();
    expect(await requestPeople()).toBe(firstResponse);
  });

  test('a changed people list replaces the previous one', async () => {
    const { items } = await requestPeople();
    await t.org.addUser('staff');
    expect((await requestPeople()).items).toHaveLength(items.length + 1);
  });

  test('a people list of 5,000 users is there after a restart', async () => {
    const person = { name: 'Alexandra Nguyen', role: 'staff', active: true, joined: true };
    const items = Array.from({ length: 5000 }, () => ({ id: randomUUID(), ...person }));
    t.lab.interfere = answering(/^GET \/people/, { status: 200, body: JSON.stringify({ items, nextCursor: null }) });
    await read('/people');
    t.lab.setConnected(false);
    await t.lab.restart();
    expect(answers('people').map(({ body }) => body.items.length)).toEqual([5000]);
  });

  test('reading an unchanged people list writes nothing to the device', async () => {
    await read('/people');
    const write = jest.spyOn(t.lab.app.shelf, 'write');
    await read('/people');
    expect(write).not.toHaveBeenCalled();
  });

  test('an unchanged people list keeps the identity of its saved copy after a restart', async () => {
    await read('/people');
    await t.lab.restart();
    const [{ body: savedBody }] = answers('people');
    await read('/people');
    expect(await read('/people')).toBe(savedBody);
  });

  test('a change that keeps the length of a response replaces the saved copy', async () => {
    for (const name of ['Ana', 'Bob']) {
      t.lab.interfere = answering(/^GET \/people/, { status: 200, body: JSON.stringify({ items: [{ name }] }) });
      await read('/people');
    }
    expect(answers('people')[0].body.items).toEqual([{ name: 'Bob' }]);
  });

  test('a new manager is added to the stored managers', async () => {
    await read('/people');
    const manager = await t.org.addUser('compliance');
    await read('/people');
    const storedManagers = await t.lab.finish(readManagers(t.lab.app.shelf, t.staff.id));
    expect(storedManagers.map(({ id }) => id)).toContain(manager.id);
  });

  test('lists never opened are there after a restart, and answer as the server would', async () => {
    for (const [day, location, type] of [
      [3, 'Wattle House', 'Injury'],
      [1, 'banksia Unit 10', 'Medication'],
      [2, 'Banksia Unit 9', 'Injury'],
    ]) {
      await t.staff.create('/incidents', anIncident({ occurredAt: `2027-01-0${day}T20:00:00Z`, location, type }));
    }
    await t.lab.finish(t.lab.app.saveAhead());
    t.lab.setConnected(false);
    await t.lab.restart();
    expect(t.lab.state.connection.lastSyncAt).toBe(t.clock.now());
    for (const params of [
      { q: 'BANK' },
      { sort: 'location' },
      { type: 'Injury', view: 'open', sort: '-reference' },
      { occurredAtFrom: '2027-01-03', limit: 50 },
    ]) {
      expect(idsOf(onDevice('incidents', params))).toEqual(idsOf(await t.staff.read('/incidents', params)));
    }
  });

  test('the device does not guess at what it has not saved', async () => {
    await t.staff.create('/incidents', anIncident());
    expect(onDevice('incidents')).toBeUndefined();
    await read('/incidents?fields=reference');
    expect(onDevice('incidents', { deleted: true })).toBeUndefined();
    expect(onDevice('incidents', { fields: 'reference', closedAt: 'none' }).items).toEqual([]);
    expect(onDevice('incidents', { fields: 'reference', q: 'inc' }).items).toHaveLength(1);
  });

  test('a record that is deleted leaves the device', async () => {
    const task = await t.admin.create('/tasks', aTask(t.staff));
    await read('/tasks');
    await read(`/tasks/${task.id}`);
    await t.admin.delete(`/tasks/${task.id}`);
    await expect(read(`/tasks/${task.id}`)).rejects.toMatchObject({ status: 404 });
    await t.lab.restart();
    expect(JSON.stringify(answers('tasks'))).not.toContain(task.title);
  });

  test('it stays within its limit, and searches give way before an opened record', async () => {
    const { id } = await t.staff.create('/incidents', anIncident({ description: 'word '.repeat(3999) }));
    await read(`/incidents/${id}`);
    for (let limit = 1; limit <= 30; limit++) await read(`/incidents?limit=${limit}&q=word`);
    expect(answers('incidents').reduce((sum, { size }) => sum + size, 0)).toBeLessThanOrEqual(savedLimits.characters);
    expect(answers('incidents').map(({ url }) => url)).toContain(`/incidents/${id}`);
  });

  test.each([
    ['signing out', () => t.lab.finish(t.lab.app.session.signOut())],
    ['an ended sign-in', () => t.lab.endSignInsOf(t.staff).then(t.lab.restart)],
    ['a change of role', () => t.admin.change(`/users/${t.staff.id}`, { role: 'compliance' }).then(t.lab.restart)],
  ])('%s clears it, and keeps the queue', async (_, happen) => {
    await t.lab.finish(t.lab.app.saveAhead());
    t.lab.interfere = answering(/^POST \/incidents/, problem(503));
    await t.lab.finish(t.lab.write(t.staff, { values: anIncident() }));
    await happen();
    expect([t.lab.state.saved.sections, t.lab.storedKeys(t.staff, 'saved/')]).toEqual([{}, []]);
    expect(t.lab.storedKeys(t.staff, 'report/')).toHaveLength(1);
  });

  test('a read waits out a busy server, and gives up after four tries', async () => {
    let busyFor = 3;
    t.lab.interfere = () => (busyFor-- > 0 ? async () => problem(503) : undefined);
    expect(await read('/tasks', { seconds: 10 })).toMatchObject({ items: [] });
    busyFor = 4;
    await expect(read('/tasks', { seconds: 10 })).rejects.toMatchObject({ status: 503 });
  });
});
