import { screen, waitFor } from '@testing-library/react-native';

import { createAlert, createOwner, interceptRequests, respondWith } from './support';
import { addRecipient } from '../../../dev/tools/invites';
import { press, renderApp, server } from '../../support';

test('shows the category, its sentence, the vehicle and the scan time', async () => {
  await renderApp(await createAlert('flat_tyre'));

  expect(await screen.findByRole('heading', { name: 'Flat tyre' })).toBeOnTheScreen();
  expect(screen.getByText('Someone noticed that a tyre looks flat.')).toBeOnTheScreen();
  expect(screen.getByText(/^Blue hatch · \d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByText(/^about \d\d:\d\d$/)).toBeOnTheScreen();
});

test('says why no notification was sent', async () => {
  await renderApp(await createAlert());

  expect(await screen.findByText('No phone had notifications turned on.')).toBeOnTheScreen();
});

test('Acknowledge reaches the server and leaves only Resolve', async () => {
  const fixture = await createAlert();
  await renderApp(fixture);

  await press('Acknowledge');

  await waitFor(async () => expect((await fixture.getAlert()).status).toBe('acknowledged'));
  expect(await screen.findByText('You acknowledged it')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Acknowledge' })).toBeNull();
});

test('a quick reply appears on the scanner’s page', async () => {
  const fixture = await createAlert();
  await renderApp(fixture);

  await press('There in 5 minutes');

  await waitFor(async () =>
    expect(await (await fetch(fixture.statusUrl)).text()).toContain('There in 5 minutes'),
  );
  expect(await screen.findByText('“There in 5 minutes”')).toBeOnTheScreen();
});

test('a custom quick reply is offered beside the presets', async () => {
  const fixture = await createAlert('bad_parking', 'ultimate');
  await fixture.account.request('POST', '/quick-replies', { text: 'Moving it now' });
  await renderApp(fixture);

  await press('Moving it now');

  await waitFor(async () => expect((await fixture.getAlert()).replyText).toBe('Moving it now'));
  expect(screen.getByRole('button', { name: 'On my way' })).toBeOnTheScreen();
});

test('Resolve ends the alert and removes its actions', async () => {
  const fixture = await createAlert();
  await renderApp(fixture);

  await press('Resolve');

  await waitFor(async () => expect((await fixture.getAlert()).status).toBe('resolved'));
  expect(screen.queryByRole('button', { name: /^(Acknowledge|Resolve|On my way)$/ })).toBeNull();
});

test('blocking explains that it covers emergencies before it blocks', async () => {
  const fixture = await createAlert();
  await renderApp(fixture);
  await screen.findByText('No notification sent');

  await press('More actions');
  await press(/Block this scanner/);
  expect(await screen.findByText(/not even emergencies/)).toBeOnTheScreen();
  await press('Block');

  await waitFor(async () => expect((await fixture.getAlert()).isBlocked).toBe(true));
});

test('Unblock undoes a block', async () => {
  const fixture = await createAlert();
  await fixture.account.request('POST', `${fixture.path}/block`);
  await renderApp(fixture);

  await press('Unblock');

  await waitFor(async () => expect((await fixture.getAlert()).isBlocked).toBe(false));
  expect(screen.queryByText('Scanner blocked')).toBeNull();
});

async function createSharedAlert() {
  const { account: owner, vehicle } = await createOwner('ultimate');
  const recipient = await server.createAccount({ name: 'Sam Taylor' });
  await addRecipient(server, owner, [vehicle], recipient);
  await server.sendAlert(vehicle);
  const [alert] = await owner.listAlerts();
  return { owner, recipient, path: `/alerts/${alert.id}` };
}

test('the timeline names the recipient who acknowledged', async () => {
  const { owner, recipient, path } = await createSharedAlert();
  await recipient.request('POST', `${path}/acknowledge`);

  await renderApp({ account: owner, path });

  expect(await screen.findByText('Sam Taylor acknowledged it')).toBeOnTheScreen();
});

test('a recipient is not offered blocking', async () => {
  const { recipient, path } = await createSharedAlert();
  await renderApp({ account: recipient, path });

  await press('More actions');

  expect(await screen.findByText('Show vehicle')).toBeOnTheScreen();
  expect(screen.queryByText('Block this scanner')).toBeNull();
});

test('another account’s alert is not available', async () => {
  const { path } = await createAlert();

  await renderApp({ account: await server.createAccount(), path });

  expect(await screen.findByText('This alert isn’t available')).toBeOnTheScreen();
});

test('a failed load offers a retry', async () => {
  const fixture = await createAlert();
  const interception = interceptRequests(/\/alerts/, respondWith(500));
  await renderApp(fixture);
  await screen.findByText('Couldn’t load this');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled());
  interception.restore();
  await press('Try again');

  expect(await screen.findByRole('heading', { name: 'Headlights on' })).toBeOnTheScreen();
});
