import { screen } from '@testing-library/react-native';

import { createLinkedSticker, placeOrder } from '../../../dev/tools/fulfilment';
import { press, renderApp, server } from '../../support';

test('the confirmation counts the stickers and the orders that regenerating affects', async () => {
  const account = await server.createAccount({ tier: 'premium' });
  const vehicle = await account.addVehicle();
  await createLinkedSticker(server, account, vehicle);
  await createLinkedSticker(server, account, vehicle);
  await placeOrder(account, vehicle);
  await renderApp({ account, path: `/vehicles/${vehicle.id}` });

  await press('Regenerate code');

  expect(await screen.findByText(/^The current code stops working/)).toHaveTextContent(
    /2 stickers stop working\. 1 order that hasn’t shipped gets the new code\.$/,
  );
});
