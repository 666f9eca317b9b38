import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, ScrollView, View } from 'react-native';
import { anIncident, files } from '../../server/test/samples';
import { followLink, press, seeHeading, signIn, startPhone, type, withProvider } from './phone';

const provider = withProvider();

test('a report written with no signal survives a restart, then arrives once with its photo', async () => {
  const { url, staff, admin } = provider;
  const phone = await startPhone(url, { link: `${url}/app/incidents/new` });
  await signIn(staff);
  await act(() => phone.setConnected(false));

  await type('What happened', 'Slipped in the kitchen');
  await type('Location', 'Wattle House');
  await press('button', /Injury/);
  await press('radio', 'Yes');
  phone.willPick('denied');
  await press('button', 'Take photo');
  await screen.findByText(/does not have permission to use the camera/);
  phone.willPick([files.png]);
  await press('button', 'Choose photo');
  await screen.findByText(files.png.fileName);
  await press('button', 'Send report');
  await seeHeading('Queued');
  await press('button', 'Discard report');
  await fireEvent(await seeHeading('Discard report'), Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose');
  expect(screen.queryByRole('heading', { name: 'Discard report' })).toBeNull();
  expect((await admin.read('/incidents')).items).toEqual([]);

  await screen.unmount();
  const restarted = await startPhone(url, { disk: phone.disk, connected: false, link: `${url}/app/outbox` });
  await screen.findByText('Offline – showing saved data');
  await screen.findByText('Queued');
  await act(() => restarted.setConnected(true));
  await screen.findByText(/INC-0001/);
  await waitFor(async () => expect(await restarted.device.files.kept(staff.id)).toEqual([]));

  const { items } = await admin.read('/incidents');
  expect(items).toMatchObject([{ description: 'Slipped in the kitchen', reporterId: staff.id, reportable: true }]);
  expect(await admin.read(`/documents/${items[0].documentIds[0]}`)).toMatchObject({
    fileName: files.png.fileName,
    sha256: expect.any(String),
  });
  expect([...phone.seen.errors, ...restarted.seen.errors]).toEqual([]);
});

test.each([
  ['starts the app', (link) => startPhone(provider.url, { link })],
  [
    'arrives while it runs',
    async (link) => {
      await startPhone(provider.url);
      await seeHeading('Sign in');
      await followLink(link);
    },
  ],
])('an invitation link that %s brings its code', async (_, open) => {
  await open(provider.invitationLink);
  await seeHeading('Join Banksia Supports');
  await type('Password', 'wombat lantern orchard ferry');
  await press('button', 'Accept invitation');
  expect(await screen.findByText('More')).toBeOnTheScreen();
});

test('a column of a chart opens its records', async () => {
  const { url, admin } = provider;
  await admin.create('/incidents', anIncident({ occurredAt: '2025-03-20T09:00:00+11:00' }));
  await startPhone(url, { link: `${url}/app/trends?from=2025-03-01&to=2025-04-30` });
  await signIn(admin);
  await press('link', /1 incident, March 2025/);
  expect(await screen.findByText('INC-0001 Injury')).toBeOnTheScreen();
});

test('a form that fails validation scrolls to its error summary', async () => {
  // The preset lays nothing out, so the test supplies the summary's offset.
  View.prototype.measureLayout.mockImplementationOnce((_content, onMeasured) => onMeasured(0, 200));
  await startPhone(provider.url, { link: `${provider.url}/app/incidents/new` });
  await signIn(provider.staff);
  await press('button', 'Send report');
  await screen.findByText('There is a problem');
  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 136 }));
});

test('the error summary lists the blank fields in the order of the form', async () => {
  await startPhone(provider.url, { link: `${provider.url}/app/incidents/new` });
  await signIn(provider.staff);
  await press('button', 'Send report');
  const [firstError, secondError] = await screen.findAllByRole('button', { name: /^(Say|Choose) .*\.$/ });
  expect(firstError).toHaveTextContent('Say what happened.');
  expect(secondError).toHaveTextContent('Choose or type the location.');
});

test('an attached photo shows a thumbnail', async () => {
  const phone = await startPhone(provider.url, { link: `${provider.url}/app/incidents/new` });
  await signIn(provider.staff);
  phone.willPick([files.png]);
  await press('button', 'Take photo');
  await waitFor(() => expect(screen.container.queryAll(({ type }) => type === 'Image')).toHaveLength(1));
});

test('the dashboard leads back to a draft that was left unsent', async () => {
  await startPhone(provider.url);
  await signIn(provider.staff);
  await press('link', 'Report an incident');
  await type('What happened', 'Slipped in the kitchen');
  await press('link', 'Back');
  await press('link', 'Finish it: draft incident');
  expect(await screen.findByLabelText('What happened')).toHaveDisplayValue('Slipped in the kitchen');
});

if (Platform.OS === 'ios') {
  test("the date picker keeps the chosen day, whatever the phone's zone", async () => {
    await startPhone(provider.url, { link: `${provider.url}/app/tasks/new` });
    await signIn(provider.admin);
    await type('Title', 'Renew insurance');
    await press('button', 'Due date');
    const [picker] = screen.container.queryAll(({ type }) => type === 'RNDateTimePicker');
    expect(picker.props.timeZoneName).toBe('UTC');
    await fireEvent(picker, 'change', { nativeEvent: { timestamp: Date.parse('2031-03-01T00:30:00Z') } });
    await press('button', 'Done');
    await press('button', 'Save');
    await seeHeading('Renew insurance');
    expect((await provider.admin.read('/tasks')).items).toMatchObject([{ dueDate: '2031-03-01' }]);
  });
}
