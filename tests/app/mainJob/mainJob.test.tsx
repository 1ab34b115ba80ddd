import { execFileSync } from 'node:child_process';

import { waitFor } from '@testing-library/react-native';
import type { Browser } from 'playwright-core';

import { fillField, press, renderApp, server } from '../../support';

// Playwright cannot load under React Native's module resolution, so Node itself loads it.
const loadInNode = process.getBuiltinModule('node:module').createRequire(__filename);

let browser: Browser;

beforeAll(async () => {
  browser = await loadInNode('../../../dev/tools/chromium.ts').launchChromium();
});

afterAll(() => browser.close());

async function getPrintedHtml({ services }): Promise<string> {
  await press('Print');
  await waitFor(() => expect(services.printer.print).toHaveBeenCalled());
  return services.printer.print.mock.lastCall[0];
}

/** Prints `html` to a PDF and returns the texts of the QR codes on each page. */
async function decodePrintedCodes(html: string, format: string): Promise<string[][]> {
  const page = await browser.newPage();
  await page.setContent(html);
  const pdf = await page.pdf({ format, printBackground: true });
  const script = `${__dirname}/decode_pdf.py`;
  const output = execFileSync('poetry', ['-C', 'server', 'run', 'python', script], { input: pdf });
  return JSON.parse(output.toString());
}

test('an owner prints a code, a passer-by scans it, and the owner’s reply reaches them', async () => {
  const email = `${crypto.randomUUID()}@example.com`;
  const app = await renderApp();
  await fillField('Name', 'Sam Reid');
  await fillField('E-mail', email);
  await fillField('Password', 'long enough');
  await press('Create account');

  await press('Add vehicle');
  await fillField('Nickname', 'Blue hatch');
  await press('Save and get code');
  await press('Download PDF');
  const [[scannedUrl]] = await decodePrintedCodes(await getPrintedHtml(app), 'A4');
  await press('Back');
  await press('Back');

  const page = await browser.newPage();
  await page.goto(scannedUrl);
  await page.getByRole('radio', { name: 'Headlights on' }).check();
  await page.getByRole('button', { name: 'Send' }).click();
  await page.waitForLoadState();
  expect(await page.locator('h1').textContent()).toBe('Owner notified');

  const account = await server.signIn(email, 'long enough');
  await waitFor(async () =>
    expect(await server.listPushes(account)).toMatchObject([{ category: 'headlights_on' }]),
  );
  await press('Alerts, 1 new');
  await press(/^Headlights on, Blue hatch, .*New/);
  await press('On my way');

  expect(await page.locator('#reply q', { hasText: /\w/ }).textContent()).toBe('On my way');
});

test.each(['A4', 'Letter'])('the PDF is one %s page whose five codes all scan', async (format) => {
  const account = await server.createAccount();
  const vehicle = await account.addVehicle();
  const app = await renderApp({ account, path: `/vehicles/${vehicle.id}/pdf` });

  const pages = await decodePrintedCodes(await getPrintedHtml(app), format);

  expect(pages).toEqual([Array(5).fill(vehicle.qrUrl)]);
});
