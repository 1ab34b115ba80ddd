import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { DevAccount } from '../../../dev/tools/devClient';
import { createLinkedSticker, createSticker } from '../../../dev/tools/fulfilment';
import { createTestServices, fillField, press, renderApp, server } from '../../support';
import { setForeground } from '../alerts/support';

async function createOwner() {
  const account = await server.createAccount();
  return { account, vehicle: await account.addVehicle(), sticker: await createSticker(server) };
}

function openLinkSticker(account: DevAccount, camera = {}) {
  const services = createTestServices(server.url);
  Object.assign(services.camera, camera);
  return renderApp({ account, services, path: '/link-sticker' });
}

async function showToCamera(text: string, frameCount = 1) {
  const { onCode } = (await screen.findByTestId('qr-reader')).props;
  await act(async () => Array.from({ length: frameCount }, () => onCode(text)));
}

async function typeCode(text: string) {
  await press('Type the short code');
  await fillField('Short code', text);
  await press('Continue');
}

function countRequests(fetchSpy: jest.SpyInstance, path: string) {
  return fetchSpy.mock.calls.filter(([request]) => request.url?.endsWith(path)).length;
}

afterEach(() => jest.restoreAllMocks());

test('acceptance check 4: a Free account with one vehicle links a sticker without a limit warning', async () => {
  const { account, sticker } = await createOwner();
  await renderApp({ account });

  await press('Add');
  await press('Link printed sticker');
  await showToCamera(sticker.qrUrl);
  expect(await screen.findByRole('radio', { name: 'Blue hatch' })).toBeChecked();
  expect(screen.queryByText(/Your plan includes/)).toBeNull();
  await press('Link to this vehicle');

  await screen.findByRole('button', { name: `Revoke sticker ${sticker.shortCode}` });
  expect(screen.queryByText(/Your plan includes/)).toBeNull();
  await server.sendAlert(sticker);
  expect(await account.listAlerts()).toHaveLength(1);
});

test('many camera frames make one request', async () => {
  const { account, sticker } = await createOwner();
  await openLinkSticker(account);
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await showToCamera(sticker.qrUrl, 30);

  await screen.findByRole('heading', { name: 'Choose a vehicle' });
  expect(countRequests(fetchSpy, '/stickers/check')).toBe(1);
});

test('a refused sticker that stays in view is not checked again', async () => {
  const stranger = await createOwner();
  const sticker = await createLinkedSticker(server, stranger.account, stranger.vehicle);
  await openLinkSticker(await server.createAccount());
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await showToCamera(sticker.qrUrl);
  await screen.findByText('This sticker is already linked to someone else’s vehicle.');
  await showToCamera(sticker.qrUrl, 30);

  expect(countRequests(fetchSpy, '/stickers/check')).toBe(1);
});

test('a foreign QR code is refused without leaving the phone', async () => {
  await openLinkSticker(await server.createAccount());
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await showToCamera('WIFI:S:Home;P:secret;;');

  expect(screen.getByText('This QR code isn’t a Kerbnote sticker.')).toBeOnTheScreen();
  expect(countRequests(fetchSpy, '/stickers/check')).toBe(0);
});

test('a sticker that is already yours names its vehicle', async () => {
  const { account, vehicle } = await createOwner();
  const sticker = await createLinkedSticker(server, account, vehicle);
  await openLinkSticker(account);

  await showToCamera(sticker.qrUrl);

  expect(await screen.findByText(/already yours. It’s linked to Blue hatch/)).toBeOnTheScreen();
});

test('a revoked sticker says so', async () => {
  const { account, vehicle } = await createOwner();
  const sticker = await createLinkedSticker(server, account, vehicle);
  await account.request('POST', `/stickers/${sticker.id}/revoke`);
  await openLinkSticker(account);

  await typeCode(sticker.shortCode);

  expect(await screen.findByText(/This sticker was revoked/)).toBeOnTheScreen();
});

test('offline, a scan needs a connection and can be tried again', async () => {
  const { account, sticker } = await createOwner();
  const app = await openLinkSticker(account);
  await app.goOffline();

  await showToCamera(sticker.qrUrl);
  await screen.findByText('Linking a sticker needs a connection.');
  await app.goOnline();
  await press('Try again');

  expect(await screen.findByRole('heading', { name: 'Choose a vehicle' })).toBeOnTheScreen();
});

test.each([
  ['lower case with a space', ({ shortCode = '' }) => shortCode.toLowerCase().replace('-', ' ')],
  ['as printed', ({ shortCode = '' }) => shortCode],
  ['as a pasted URL', ({ qrUrl = '' }) => qrUrl],
])('a code typed %s is accepted', async (_description, getText) => {
  const { account, sticker } = await createOwner();
  await openLinkSticker(account);

  await typeCode(getText(sticker));

  expect(await screen.findByText(sticker.shortCode)).toBeOnTheScreen();
});

test('an unknown code is reported beside the field and stays in it', async () => {
  await openLinkSticker(await server.createAccount());

  await typeCode('ZZZZ-ZZZZ');

  await screen.findByText(/No Kerbnote sticker has this code/);
  expect(screen.getByLabelText('Short code')).toHaveDisplayValue('ZZZZ-ZZZZ');
});

test('the permission is requested only after its explanation', async () => {
  const app = await openLinkSticker(await server.createAccount(), { access: 'undetermined' });
  await screen.findByText(/uses the camera only to read/);
  expect(app.services.camera.requestPermission).not.toHaveBeenCalled();

  await press('Continue');

  expect(await screen.findByTestId('qr-reader')).toBeOnTheScreen();
});

test('refusing the permission falls back to typing, with a link to the settings', async () => {
  const camera = { access: 'undetermined', isPromptAccepted: false };
  const app = await openLinkSticker(await server.createAccount(), camera);

  await press('Continue');
  await press('Open settings');

  expect(screen.getByLabelText('Short code')).toBeOnTheScreen();
  expect(app.services.camera.openSettings).toHaveBeenCalled();
});

test('a first refusal, which Android reports as undetermined, falls back to typing', async () => {
  const camera = { access: 'undetermined', requestPermission: async () => false };
  const app = await openLinkSticker(await server.createAccount(), camera);

  // The system's dialog takes the app out of the foreground.
  await press('Continue');
  await setForeground(app, false);
  await setForeground(app, true);

  expect(await screen.findByLabelText('Short code')).toBeOnTheScreen();
});

test('a phone without a camera falls back to typing', async () => {
  await openLinkSticker(await server.createAccount(), { access: 'missing' });

  expect(await screen.findByLabelText('Short code')).toBeOnTheScreen();
});

test('a camera that fails falls back to typing', async () => {
  await openLinkSticker(await server.createAccount());

  fireEvent(await screen.findByTestId('qr-reader'), 'error');

  expect(await screen.findByText(/The camera isn’t available/)).toBeOnTheScreen();
});

test('the torch switch turns the torch on', async () => {
  await openLinkSticker(await server.createAccount());

  await press('Torch', 'switch');

  expect(screen.getByTestId('qr-reader')).toHaveProp('isTorchOn', true);
});

test('the camera stops while a vehicle is chosen', async () => {
  const { account, sticker } = await createOwner();
  await openLinkSticker(account);

  await showToCamera(sticker.qrUrl);

  await screen.findByRole('heading', { name: 'Choose a vehicle' });
  const reader = screen.getByTestId('qr-reader', { includeHiddenElements: true });
  expect(reader).toHaveProp('isActive', false);
});

async function linkToNewVehicle(account: DevAccount, qrUrl: string) {
  await openLinkSticker(account);
  await showToCamera(qrUrl);
  await press('New vehicle');
  await fillField('Nickname', 'Camper');
  await press('Save and get code');
}

test('a sticker can be linked to a new vehicle', async () => {
  const sticker = await createSticker(server);

  await linkToNewVehicle(await server.createAccount(), sticker.qrUrl);

  await screen.findByRole('button', { name: `Revoke sticker ${sticker.shortCode}` });
  expect(screen.getByText('Camper')).toBeOnTheScreen();
});

test('offline, linking to a new vehicle needs a connection', async () => {
  const sticker = await createSticker(server);
  const app = await openLinkSticker(await server.createAccount());
  await showToCamera(sticker.qrUrl);
  await press('New vehicle');
  await fillField('Nickname', 'Camper');
  await app.goOffline();

  await press('Save and get code');

  expect(await screen.findByText('Linking a sticker needs a connection.')).toBeOnTheScreen();
});

test('a new vehicle past the limit is refused with a link to Plans', async () => {
  const { account, sticker } = await createOwner();

  await linkToNewVehicle(account, sticker.qrUrl);

  await screen.findByText('Your plan includes 1 vehicle.');
  expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
});

test('revoking a sticker removes it alone from the QR detail', async () => {
  const { account, vehicle } = await createOwner();
  const revokedSticker = await createLinkedSticker(server, account, vehicle);
  const keptSticker = await createLinkedSticker(server, account, vehicle);
  await renderApp({ account, path: `/vehicles/${vehicle.id}` });

  await press(`Revoke sticker ${revokedSticker.shortCode}`);
  await press('Revoke sticker');

  await screen.findByText(keptSticker.shortCode);
  await waitFor(() => expect(screen.queryByText(revokedSticker.shortCode)).toBeNull());
});
