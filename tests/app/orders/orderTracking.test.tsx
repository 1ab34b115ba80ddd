import { screen } from '@testing-library/react-native';

import { markShipment, placeOrder } from '../../../dev/tools/fulfilment';
import { fillField, press, renderApp, server } from '../../support';

async function createOrder() {
  const account = await server.createAccount({ tier: 'premium' });
  const order = await placeOrder(account, await account.addVehicle());
  return { account, order, path: `/orders/${order.id}` };
}

test('a listed order opens with its tracking number', async () => {
  const { account, order } = await createOrder();
  await markShipment(server, 'order', order, 'shipped');
  await renderApp({ account, path: '/orders' });

  await screen.findByText('Shipped');
  await press('Blue hatch');

  expect(await screen.findByText('KB123456785GB')).toBeOnTheScreen();
});

test('the empty list leads to the order form', async () => {
  const account = await server.createAccount({ tier: 'premium' });
  await account.addVehicle();
  await renderApp({ account, path: '/orders' });

  await press('Order sticker');
  await press('Blue hatch', 'radio');

  expect(await screen.findByRole('radio', { name: 'Classic' })).toBeChecked();
});

test('an account without vehicles is led to add one before ordering', async () => {
  await renderApp({ account: await server.createAccount({ tier: 'premium' }), path: '/orders' });

  await press('Order sticker');
  await press('Add vehicle');

  expect(await screen.findByLabelText('Nickname')).toBeOnTheScreen();
});

test('an order can be cancelled after a confirmation', async () => {
  await renderApp(await createOrder());

  await press('Cancel order');
  await screen.findByText('Cancel this order?');
  await press('Cancel order');

  expect(await screen.findByText('At your request')).toBeOnTheScreen();
});

test('a corrected address shows on the order', async () => {
  await renderApp(await createOrder());

  await press('Correct the address');
  await fillField('Street and number', '3 Quay Street');
  await press('Save address');

  expect(await screen.findByText(/3 Quay Street/)).toBeOnTheScreen();
});

test('an order that is printing offers no changes', async () => {
  const { account, order, path } = await createOrder();
  await markShipment(server, 'order', order, 'printing');

  await renderApp({ account, path });

  await screen.findByText('Printing');
  expect(screen.queryByRole('button', { name: /Cancel order|Correct the address/ })).toBeNull();
});

test('a correction is refused if printing started while it was typed', async () => {
  const { account, order, path } = await createOrder();
  await renderApp({ account, path: `${path}/address` });
  await fillField('Street and number', '3 Quay Street');
  await markShipment(server, 'order', order, 'printing');

  await press('Save address');

  expect(await screen.findByText('It’s too late to change this order.')).toBeOnTheScreen();
});
