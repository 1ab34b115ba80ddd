import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { formatShortCode } from '@/features/vehicles';

import { openVehicle } from './openVehicle';
import { addRecipient } from '../../../dev/tools/invites';
import { press, renderApp, server } from '../../support';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('a short code is shown in two groups of four', () => {
  expect(formatShortCode('7K4MQ2XD')).toBe('7K4M-Q2XD');
});

test('the short code can be copied', async () => {
  const { vehicle } = await openVehicle();

  await press(/^Copy short code/);

  await screen.findByText('Short code copied');
  expect(setStringAsync).toHaveBeenCalledWith(formatShortCode(vehicle.shortCode));
});

test('the display is bright until the user leaves the code', async () => {
  const { brightness } = (await openVehicle()).app.services;
  await screen.findByRole('button', { name: 'Download PDF' });
  expect(brightness.maximise).toHaveBeenCalledTimes(1);
  expect(brightness.restore).not.toHaveBeenCalled();

  await press('Back');

  await waitFor(() => expect(brightness.restore).toHaveBeenCalledTimes(1));
});

test('regenerating asks first, then shows the new code', async () => {
  const { account, vehicle } = await openVehicle();

  await press('Regenerate code');
  expect(await screen.findByText(/No stickers or orders are affected/)).toBeOnTheScreen();
  await press('Regenerate');

  await screen.findByText(/^New code ready/);
  const { shortCode } = await account.request('GET', `/vehicles/${vehicle.id}`);
  expect(shortCode).not.toBe(vehicle.shortCode);
  expect(await screen.findByText(formatShortCode(shortCode))).toBeOnTheScreen();
});

test('"Order sticker" is marked Premium on Free', async () => {
  await openVehicle();

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Order sticker' })).toHaveTextContent(/Premium/),
  );
});

test('a shared vehicle names its owner and is read-only', async () => {
  const owner = await server.createAccount({ tier: 'ultimate', name: 'Sam Taylor' });
  const account = await server.createAccount();
  await addRecipient(server, owner, [await owner.addVehicle()], account);
  await renderApp({ account });

  await press('Blue hatch, Shared by Sam Taylor, Code active');

  expect(await screen.findByText(/^You can answer this vehicle’s alerts/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Regenerate|Order/ })).toBeNull();
});

test("another account's vehicle is not found", async () => {
  const vehicle = await (await server.createAccount()).addVehicle();

  await renderApp({ account: await server.createAccount(), path: `/vehicles/${vehicle.id}` });

  expect(await screen.findByText('Vehicle not found')).toBeOnTheScreen();
});

test('Print sends the previewed document to the printer', async () => {
  const { app } = await openVehicle();
  await press('Download PDF');
  const { html } = (await screen.findByLabelText('PDF preview')).props;

  await press('Print');

  await waitFor(() => expect(app.services.printer.print).toHaveBeenCalledWith(html));
});

test('a failure to share the PDF is shown', async () => {
  const { app } = await openVehicle('/pdf');
  app.services.printer.share.mockRejectedValue(new Error('ENOSPC'));

  await press('Share or save');

  expect(await screen.findByText('Couldn’t create the PDF. Try again.')).toBeOnTheScreen();
});

test('the PDF holds no plate or owner detail, even when scanners may see the plate', async () => {
  await openVehicle('/pdf', { plate: 'AB12 CDE', showPlate: true });

  const { html } = (await screen.findByLabelText('PDF preview')).props;

  expect(html).toContain('Cards for Blue hatch');
  expect(html).not.toMatch(/AB12 CDE|Alex|Morgan|example\.com/);
});

test('a nickname stays text in the PDF', async () => {
  await openVehicle('/pdf', { nickname: '<img src=x> & "Van"' });

  const { html } = (await screen.findByLabelText('PDF preview')).props;

  expect(html).toContain('Cards for &lt;img src=x&gt; &amp; &quot;Van&quot;');
});
