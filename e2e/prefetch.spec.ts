import { anIncident, aTask } from '../server/test/samples';
import { expect, link, signIn, test } from './support';

const isLinkedTasksRequest = (request) => /\/tasks\?.*linkedId=.*sort=/.test(request.url());

async function openIncidentList(page, { compliance }) {
  const incident = await compliance.create('/incidents', anIncident());
  await signIn(page, compliance, '/incidents');
  return incident;
}

test("a record's linked tasks are requested before the record has arrived", async ({ page, provider }) => {
  const incident = await openIncidentList(page, provider);
  // Never responds.
  await page.route(`/incidents/${incident.id}`, () => {});
  const request = page.waitForRequest(isLinkedTasksRequest);
  await link(page, incident.reference).click();
  expect((await request).url()).toContain(incident.id);
});

test('a prefetched list is not requested again when its section mounts', async ({ page, provider }) => {
  const incident = await openIncidentList(page, provider);
  const requests = [];
  page.on('request', (request) => requests.push(request));
  const tasksArrived = page.waitForEvent('requestfinished', isLinkedTasksRequest);
  await page.route(`/incidents/${incident.id}`, (route) => tasksArrived.then(() => route.continue()));
  await link(page, incident.reference).click();
  await expect(page.getByText('No linked tasks.')).toBeVisible();
  await link(page, 'Back').click();
  expect(requests.filter(isLinkedTasksRequest)).toHaveLength(1);
});

test('a prefetched list is refreshed each time its record is opened', async ({ page, provider }) => {
  const incident = await openIncidentList(page, provider);
  await link(page, incident.reference).click();
  await expect(page.getByText('No linked tasks.')).toBeVisible();
  await link(page, 'Back').click();
  const taskInput = { ...aTask(provider.staff), linkedType: 'incidents', linkedId: incident.id };
  const task = await provider.admin.create('/tasks', taskInput);
  await link(page, incident.reference).click();
  await expect(page.getByRole('list', { name: 'Linked tasks' })).toContainText(task.title);
});
