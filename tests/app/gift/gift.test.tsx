import { screen } from '@testing-library/react-native';

import { ADDRESS, markShipment } from '../../../dev/tools/fulfilment';
import { fillField, press, renderApp, server } from '../../support';
import { interceptRequests } from '../alerts/support';

async function createSubscriber() {
  const account = await server.createAccount({ tier: 'premium' });
  const gift = await account.request('PATCH', '/gift', { address: ADDRESS });
  return { account, shipment: gift.shipments[0] };
}

test('adding an address schedules the gift', async () => {
  await renderApp({
    account: await server.createAccount({ tier: 'premium' }),
    path: '/account/gift',
  });

  await press('Add delivery address');
  await fillField('Street and number', '12 Mill Lane');
  await fillField('Town or city', 'Bristol');
  await fillField('Postcode', 'BS1 4DJ');
  await press('Save address');

  expect(await screen.findByText(/when this month’s is in the post/)).toBeOnTheScreen();
});

test('the switch opts out', async () => {
  const { account } = await createSubscriber();
  await renderApp({ account, path: '/account/gift' });

  await press('Send me the gift', 'switch');
  await press('Stop the gift');

  await screen.findByText('Opted out');
  expect(screen.getByRole('switch', { name: 'Send me the gift' })).not.toBeChecked();
});

test('cancelling the opt-out sends no request', async () => {
  const { account } = await createSubscriber();
  await renderApp({ account, path: '/account/gift' });
  await press('Send me the gift', 'switch');
  const { requests } = interceptRequests(/\/gift$/, () => undefined);

  await press('Cancel');

  expect(await screen.findByRole('switch', { name: 'Send me the gift' })).toBeChecked();
  expect(requests).toEqual([]);
});

test('a shipped gift shows its tracking number', async () => {
  const { account, shipment } = await createSubscriber();
  await markShipment(server, 'gift', shipment, 'shipped');

  await renderApp({ account, path: '/account/gift' });

  expect(await screen.findByText('KB123456785GB')).toBeOnTheScreen();
});

test('Account shows the gift’s status and address', async () => {
  const { account } = await createSubscriber();

  await renderApp({ account, path: '/account' });

  expect(await screen.findByText('Scheduled · 12 Mill Lane')).toBeOnTheScreen();
});

test('a Free account sees a link to Plans', async () => {
  await renderApp({ account: await server.createAccount(), path: '/account/gift' });

  expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
});
