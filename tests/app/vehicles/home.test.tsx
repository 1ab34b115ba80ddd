import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { fillField, press, renderApp, server } from '../../support';

const FIRST_TIP = 'A nickname is all you need. Your plate stays private.';
const SECOND_TIP = 'Put your code low on the windscreen, on the kerb side.';

async function createAccountWithVans(vanCount) {
  const account = await server.createAccount({ tier: 'business' });
  for (let index = 1; index <= vanCount; index++)
    await account.addVehicle({ nickname: `Van ${index}` });
  return account;
}

test('acceptance check 1: a new account sees the empty state and one tip', async () => {
  await renderApp({ account: await server.createAccount() });

  expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
  expect(await screen.findByText(FIRST_TIP)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Dismiss' })).toHaveLength(1);
});

test('the tip changes on the next launch and not before', async () => {
  const app = await renderApp({ account: await server.createAccount() });
  await waitFor(() =>
    expect([...app.services.storage.items.values()].join()).toMatch(/tipIndex\\*":1/),
  );
  expect(screen.getByText(FIRST_TIP)).toBeOnTheScreen();

  await app.restart();

  expect(await screen.findByText(SECOND_TIP)).toBeOnTheScreen();
});

test('a dismissed tip is not replaced', async () => {
  await renderApp({ account: await server.createAccount() });

  await press('Dismiss');

  expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
});

test('a card names the plate, the code status and the unread count', async () => {
  const account = await server.createAccount();
  await server.sendAlert(await account.addVehicle({ plate: 'AB12 CDE' }));

  await renderApp({ account });

  expect(
    await screen.findByRole('button', { name: 'Blue hatch, AB12 CDE, Code active, 1 new' }),
  ).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Alerts, 1 new' })).toBeOnTheScreen();
});

test('the FAB offers to add a vehicle or link a sticker', async () => {
  await renderApp({ account: await server.createAccount() });

  await press('Add');

  expect(await screen.findByRole('button', { name: 'Link printed sticker' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add vehicle' })).toBeOnTheScreen();
});

test.each([
  ['business', 1],
  ['ultimate', 0],
])('the header of a %s account has %d Fleet buttons', async (tier, expectedCount) => {
  await renderApp({ account: await server.createAccount({ tier }) });
  await screen.findByText(FIRST_TIP);

  expect(screen.queryAllByRole('button', { name: 'Fleet' })).toHaveLength(expectedCount);
});

test('a downgrade pauses the newer vehicle and prompts for a choice', async () => {
  const account = await createAccountWithVans(2);
  await server.setTier(account, 'free');

  await renderApp({ account });

  expect(await screen.findByRole('button', { name: 'Van 2, Paused: no alerts' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Choose active vehicles' })).toBeOnTheScreen();
});

test('search finds a vehicle on the server', async () => {
  await renderApp({ account: await createAccountWithVans(12) });

  await fillField('Search by nickname or plate', ' van 12 ');

  expect(await screen.findByText('Van 12')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Van 1')).toBeNull());
});

test('reaching the end of the list loads the next page', async () => {
  await renderApp({ account: await createAccountWithVans(55) });
  await screen.findByText('Van 1');
  const getList = () => screen.UNSAFE_getByType(FlatList);
  expect(getList().props.data.length).toBeLessThan(55);

  await waitFor(() => {
    fireEvent(getList(), 'endReached');
    expect(getList().props.data).toHaveLength(55);
  });
});

test('a code that was never opened opens offline after a restart', async () => {
  const account = await server.createAccount();
  await account.addVehicle();
  const app = await renderApp({ account });
  await screen.findByText('Blue hatch');
  await app.goOffline();
  await app.restart();

  await press('Blue hatch, Code active');

  expect(await screen.findByRole('img', { name: 'QR code for Blue hatch' })).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});
