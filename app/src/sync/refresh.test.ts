import { anIncident } from '../../../server/test/samples';
import { describeLab } from '../../test/simulation/describe-lab';
import { api, firstPageUrl } from './api';

describeLab('a delayed response', (t) => {
  function buildQuestion(url) {
    const { id: userId, role } = t.lab.state.session.user;
    return { url, userId, role, save: true };
  }

  function subscribe(endpoint, url) {
    t.lab.app.store.dispatch(endpoint.initiate(buildQuestion(url)));
    return t.lab.settle();
  }

  /** The server answers the next GET of `path` at once, but the app receives that only after the returned function. */
  function delayNextResponse(path) {
    const { surroundings } = t.lab.app;
    const { fetch } = surroundings;
    let release;
    const released = new Promise((resolve) => {
      release = resolve;
    });
    surroundings.fetch = async (url, init) => {
      if (init.method !== 'GET' || new URL(url).pathname !== path) return fetch(url, init);
      surroundings.fetch = fetch;
      const response = await fetch(url, init);
      await released;
      return response;
    };
    return () => {
      release();
      return t.lab.settle();
    };
  }

  const createIncident = () => t.lab.finish(t.lab.app.send('POST', '/incidents', anIncident()), { seconds: 2 });
  const getListedIncidents = () =>
    api.endpoints.list.select(buildQuestion('/incidents'))(t.lab.state).data.pages[0].items;

  test("does not postpone another list's refresh after a write", async () => {
    await subscribe(api.endpoints.list, '/incidents');
    delayNextResponse('/tasks');
    await subscribe(api.endpoints.list, '/tasks');

    const { id } = await createIncident();

    expect(getListedIncidents()).toMatchObject([{ id }]);
  });

  test('is followed by a refresh if it predates a write', async () => {
    const releaseResponse = delayNextResponse('/incidents');
    await subscribe(api.endpoints.list, '/incidents');
    const { id } = await createIncident();

    await releaseResponse();

    expect(getListedIncidents()).toMatchObject([{ id }]);
  });

  test('does not overwrite the saved response to a later request', async () => {
    const url = firstPageUrl('/incidents');
    const releaseResponse = delayNextResponse('/incidents');
    await subscribe(api.endpoints.get, url);
    const { id } = await t.staff.create('/incidents', anIncident());
    await subscribe(api.endpoints.list, '/incidents');

    await releaseResponse();

    const savedPage = t.lab.state.saved.sections.incidents.find((answer) => answer.url === url);
    expect(savedPage.body.items).toMatchObject([{ id }]);
  });

  test('is saved if a later request has not been answered', async () => {
    const url = firstPageUrl('/incidents');
    const { id } = await t.staff.create('/incidents', anIncident());
    const releaseFirstResponse = delayNextResponse('/incidents');
    await subscribe(api.endpoints.get, url);
    delayNextResponse('/incidents');
    await subscribe(api.endpoints.list, '/incidents');

    await releaseFirstResponse();

    const savedPage = t.lab.state.saved.sections.incidents.find((answer) => answer.url === url);
    expect(savedPage.body.items).toMatchObject([{ id }]);
  });
});
