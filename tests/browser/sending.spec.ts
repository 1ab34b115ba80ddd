import { expect, test } from './fixtures';
import { answerAlert, openForm, sendAlert, THEMED_STATES } from '../../dev/tools/scannerStates';

test('acceptance check 5: two taps notify the owner and show nothing about them', async ({
  page,
  server,
}) => {
  const { account } = await openForm({ page, server }, { plate: 'AB12 CDE' });
  await account.request('POST', '/devices', {
    deviceId: crypto.randomUUID(),
    platform: 'ios',
    pushToken: crypto.randomUUID(),
  });

  await page.getByText('Headlights on').tap();
  await page.getByRole('button', { name: 'Send' }).tap();

  await expect(page.getByRole('heading')).toHaveText('Owner notified');
  await expect
    .poll(() => server.listPushes(account))
    .toMatchObject([{ category: 'headlights_on' }]);
  expect(await account.listAlerts()).toMatchObject([{ status: 'new' }]);
  expect(await page.content()).not.toMatch(/alex|morgan|example\.com|AB12/i);
});

test('the page loads with one request', async ({ page, server }) => {
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));

  const { vehicle } = await openForm({ page, server });
  await page.waitForLoadState('networkidle');

  expect(urls).toEqual([vehicle.qrUrl]);
});

test('no state violates the Content-Security-Policy or throws', async ({ page, server }) => {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) errors.push(message.text());
  });

  for (const openState of Object.values(THEMED_STATES)) await openState({ page, server });

  expect(errors).toEqual([]);
});

test('Send without a category sends nothing', async ({ page, server }) => {
  const { account } = await openForm({ page, server });

  await page.getByRole('button', { name: 'Send' }).tap();

  await expect(page.getByRole('radio').first()).toBeFocused();
  expect(await account.listAlerts()).toEqual([]);
});

test('the keyboard alone sends an alert', async ({ page, server }) => {
  await openForm({ page, server });

  for (const key of ['Tab', 'ArrowDown', 'Tab', 'Enter']) await page.keyboard.press(key);

  await expect(page.getByText('Window open · Blue hatch')).toBeVisible();
});

test('Send is in view on a small phone without scrolling', async ({ page, server }) => {
  await page.setViewportSize({ width: 320, height: 500 });

  await openForm({ page, server });

  await expect(page.getByRole('button', { name: 'Send' })).toBeInViewport({ ratio: 1 });
});

test('going back offers a new alert instead of repeating the first', async ({ page, server }) => {
  const { account } = await openForm({ page, server });
  await sendAlert(page);
  await server.advanceClock(120);

  await page.goBack();
  await sendAlert(page, 'emergency');

  await expect(page.getByText('Emergency · Blue hatch')).toBeVisible();
  expect(await account.listAlerts()).toHaveLength(2);
});

test('Please wait counts down and then sends the same category', async ({ page, server }) => {
  await page.clock.install();
  await THEMED_STATES.pleaseWait({ page, server });
  const button = page.getByRole('button', { name: 'Send “Window open”' });
  await expect(button).toBeDisabled();

  await server.advanceClock(120);
  await page.clock.fastForward('02:00');
  await expect(page.getByRole('timer')).toHaveText('0:00');
  await button.tap();

  await expect(page.getByText('Window open · Blue hatch')).toBeVisible();
});

test('the language switch lasts until the reply', async ({ page, server }) => {
  const { account } = await openForm({ page, server });

  await page.getByRole('link', { name: 'Deutsch' }).tap();
  await expect(page.getByRole('button')).toHaveText('Senden');
  await sendAlert(page);
  await answerAlert(account, 'reply', { preset: 'on_my_way' });

  await expect(page.getByText('Bin unterwegs')).toBeVisible();
});

test('the privacy link opens the privacy page', async ({ page, server }) => {
  await openForm({ page, server });

  await page.getByRole('link', { name: 'Privacy' }).tap();

  await expect(page).toHaveTitle(/privacy/i);
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('Check again shows the reply', async ({ page, server }) => {
    const { account } = await openForm({ page, server });
    await sendAlert(page);
    await answerAlert(account, 'reply', { preset: 'on_my_way' });

    await page.getByRole('link', { name: 'Check again' }).tap();

    await expect(page.getByText('On my way')).toBeVisible();
  });
});

test('a browser that keeps no cookies sends an alert and sees the reply', async ({
  page,
  server,
}) => {
  const { account } = await openForm({ page, server });
  await page.context().clearCookies();

  await sendAlert(page);
  await answerAlert(account, 'reply', { preset: 'on_my_way' });

  await expect(page.getByText('On my way')).toBeVisible();
  expect(await page.context().cookies()).toEqual([]);
});

test('a theme preview cannot send', async ({ page, server }) => {
  const { account, vehicle } = await openForm({ page, server });
  const { items } = await account.request('GET', `/vehicles/${vehicle.id}/page-themes`);
  await page.goto('about:blank');
  await page.setContent(items[0].lightHtml);

  await page.locator('button').click({ force: true });

  expect(page.url()).toBe('about:blank');
  expect(await account.listAlerts()).toEqual([]);
});
