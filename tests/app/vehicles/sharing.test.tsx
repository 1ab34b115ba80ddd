import { screen } from '@testing-library/react-native';

import { addFleetMember, assignDriver, createFleetOwner } from '../../../dev/tools/fleet';
import { renderApp, server } from '../../support';

test('a driver’s vehicle is labelled "Assigned to you"', async () => {
  const owner = await createFleetOwner(server);
  const driver = await addFleetMember(server, owner);
  await assignDriver(owner, [await owner.addVehicle({ nickname: 'Luton' })], driver.memberId);

  await renderApp({ account: driver });

  const card = await screen.findByRole('button', { name: /^Luton, Assigned to you/ });
  expect(card).toHaveTextContent(/Assigned to you/);
});
