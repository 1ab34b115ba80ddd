import { screen, waitFor } from '@testing-library/react-native';

import { addFleetMember, createFleetOwner } from '../../../dev/tools/fleet';
import { fillField, press, renderApp, server } from '../../support';

async function chooseFile(content: string | Uint8Array<ArrayBuffer>) {
  const owner = await createFleetOwner(server);
  const app = await renderApp({ account: owner, path: '/fleet/import' });
  app.services.filePicker.pickFile.mockResolvedValue({
    name: 'vans.csv',
    content: new Blob([content]),
  });
  await press('Choose CSV file');
  const listNicknames = async () =>
    (await owner.request('GET', '/fleet/vehicles')).items.map((vehicle: any) => vehicle.nickname);
  return { app, listNicknames };
}

test('previews a file without importing it', async () => {
  const { listNicknames } = await chooseFile('Nickname;Registration\r\nLuton;AB12 CDE\r\n');

  expect(await screen.findByText('Luton')).toBeOnTheScreen();
  expect(await listNicknames()).toEqual([]);
});

test('imports the previewed file', async () => {
  const { listNicknames } = await chooseFile('Nickname\nLuton\nTipper\n');

  await press('Import');

  await screen.findByText('Import complete');
  expect(await listNicknames()).toEqual(['Luton', 'Tipper']);
});

test('names a bad row and offers no import', async () => {
  await chooseFile('Nickname,Driver e-mail\nLuton,\nTipper,Dana\n');

  expect(await screen.findByText('Row 3')).toBeOnTheScreen();
  expect(screen.getByText('“Dana” isn’t an e-mail address.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
});

test('says how to save a file that is not UTF-8', async () => {
  await chooseFile(new Uint8Array(Buffer.from('Nickname\nCafé\n', 'latin1')));

  expect(await screen.findByText(/choose Save As, then “CSV UTF-8”/)).toBeOnTheScreen();
});

test('refuses a file over 2 MB', async () => {
  await chooseFile(new Uint8Array(3 * 1024 * 1024));

  expect(await screen.findByText(/larger than 2 MB/)).toBeOnTheScreen();
});

test('keeps the preview when the import fails', async () => {
  const { app } = await chooseFile('Nickname\nLuton\n');
  await screen.findByText('Luton');
  await app.goOffline();

  await press('Import');

  expect(await screen.findByText(/Can’t reach Kerbnote/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
});

test('shares the vehicle export with its byte-order mark', async () => {
  const owner = await createFleetOwner(server);
  await owner.addVehicle({ nickname: 'Café van' });
  const { services } = await renderApp({ account: owner, path: '/fleet/files' });

  await press(/Export vehicles/);

  await waitFor(() => expect(services.printer.shareFile).toHaveBeenCalled());
  expect(Buffer.from(services.printer.shareFile.mock.calls[0][0]).toString()).toBe(
    '\ufeffNickname,Plate,Colour,Driver e-mail\r\nCafé van,,,\r\n',
  );
});

test('adds a manager’s new vehicle to the fleet', async () => {
  const owner = await createFleetOwner(server);
  const manager = await addFleetMember(server, owner, { role: 'manager' });
  await renderApp({ account: manager, path: '/fleet' });

  await press('Add one vehicle');
  await fillField('Nickname', 'Luton');
  await press('Save and get code');

  await screen.findByRole('heading', { name: 'QR code' });
  expect((await owner.request('GET', '/vehicles')).items).toMatchObject([{ nickname: 'Luton' }]);
});
