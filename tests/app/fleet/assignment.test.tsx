import { screen, waitFor } from '@testing-library/react-native';

import { addFleetMember, assignDriver, createFleetOwner } from '../../../dev/tools/fleet';
import { createUniqueEmail } from '../../../dev/tools/invites';
import { fillField, press, renderApp, server } from '../../support';

async function createFleet() {
  const owner = await createFleetOwner(server);
  const driver = await addFleetMember(server, owner);
  const vehicles = [
    await owner.addVehicle({ nickname: 'Van A', plate: 'AB12 CDE' }),
    await owner.addVehicle({ nickname: 'Van B' }),
  ];
  const listDriverEmails = async () => {
    const { items } = await owner.request('GET', '/fleet/vehicles');
    return items.map((vehicle: any) => vehicle.driver?.email);
  };
  const openVehicles = async () => {
    const app = await renderApp({ account: owner, path: '/fleet' });
    await press('Vehicles', 'tab');
    return app;
  };
  return { owner, driver, vehicles, listDriverEmails, openVehicles };
}

test('acceptance check 12: an assigned driver gets the push, and the alert appears in the feed', async () => {
  const { driver, vehicles, openVehicles } = await createFleet();
  const device = { deviceId: driver.user.id, platform: 'ios', pushToken: driver.user.id };
  await driver.request('POST', '/devices', device);
  await openVehicles();
  await press(/Van B/);
  await press('Assign driver');
  await press('Dana Okafor', 'radio');
  await screen.findByText('Dana Okafor now drives Van B');
  await press('Alerts', 'tab');
  await screen.findByText('No alerts yet');

  await server.sendAlert(vehicles[1], 'flat_tyre');

  expect(
    await screen.findByRole('button', { name: /Flat tyre, Van B, Dana Okafor/ }),
  ).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await server.listPushes(driver)).toContainEqual(
      expect.objectContaining({ category: 'flat_tyre' }),
    ),
  );
});

test('unassigns a vehicle', async () => {
  const { owner, driver, vehicles, openVehicles } = await createFleet();
  await assignDriver(owner, [vehicles[0]], driver.memberId);
  await openVehicles();

  await press(/Van A/);
  await press(/Change or remove driver/);
  await press('No driver', 'radio');

  expect(await screen.findByText('AB12 CDE · No driver')).toBeOnTheScreen();
});

test('assigns every selected vehicle after a confirmation', async () => {
  const { driver, listDriverEmails, openVehicles } = await createFleet();
  await openVehicles();

  await press('Select');
  await press('Select all');
  await screen.findByText('2 selected');
  await press('Assign driver');
  await press('Dana Okafor', 'radio');
  await press('Assign');

  await screen.findByText('Dana Okafor now drives 2 vehicles');
  expect(await listDriverEmails()).toEqual([driver.email, driver.email]);
});

test('invites a new driver from the assignment sheet', async () => {
  const { listDriverEmails, openVehicles } = await createFleet();
  const email = createUniqueEmail('mei');
  await openVehicles();

  await press(/Van A/);
  await press('Assign driver');
  await press('Invite a new driver');
  await fillField('Their e-mail', email);
  await press('Send invite');

  await screen.findByText(`${email} gets alerts for Van A after accepting the invite`);
  expect(await listDriverEmails()).toEqual([email, undefined]);
});

test('keeps the selection when an assignment fails', async () => {
  const app = await (await createFleet()).openVehicles();
  await press('Select');
  await press('Van A', 'checkbox');
  await press('Assign driver');
  await screen.findByRole('radio', { name: 'Dana Okafor' });
  await app.goOffline();

  await press('Dana Okafor', 'radio');

  expect(await screen.findByText(/Can’t reach Kerbnote/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Van A' })).toBeChecked();
});

test('searches the vehicles by plate', async () => {
  await (await createFleet()).openVehicles();
  await screen.findByText('Van B');

  await fillField('Nickname, plate or driver', 'ab12cde');

  await waitFor(() => expect(screen.queryByText('Van B')).toBeNull());
  expect(await screen.findByText('Van A')).toBeOnTheScreen();
});

test('shares a PDF of the selected codes', async () => {
  const { services } = await (await createFleet()).openVehicles();

  await press('Select');
  await press('Van A', 'checkbox');
  await press('Print codes');

  await waitFor(() => expect(services.printer.shareFile).toHaveBeenCalled());
  const [bytes, , mimeType] = services.printer.shareFile.mock.calls[0];
  expect([Buffer.from(bytes).toString('latin1', 0, 5), mimeType]).toEqual([
    '%PDF-',
    'application/pdf',
  ]);
});
