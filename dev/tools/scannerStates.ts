import type { Page } from 'playwright-core';

import type { AlertCategory, Vehicle, VehicleCreate } from '@/api/generated';

import type { DevAccount, DevClient } from './devClient';

export const THEME_IDS = [0, 1, 2, 3, 4, 5];

interface StateContext {
  page: Page;
  server: DevClient;
  themeId?: number;
}

type OpenState = (context: StateContext) => Promise<void>;

/** Opens the scanner page of a new Ultimate account's vehicle. */
export async function openForm(
  { page, server, themeId = 0 }: StateContext,
  fields?: Partial<VehicleCreate>,
): Promise<{ account: DevAccount; vehicle: Vehicle }> {
  const account = await server.createAccount({ tier: 'ultimate' });
  const vehicle = await account.addVehicle(fields);
  await account.request('PATCH', `/vehicles/${vehicle.id}`, { themeId });
  await page.goto(vehicle.qrUrl);
  return { account, vehicle };
}

/** Works in every language. */
export async function sendAlert(
  page: Page,
  category: AlertCategory = 'headlights_on',
): Promise<void> {
  await page.locator(`input[value=${category}]`).check();
  await page.getByRole('button').click();
  await page.waitForLoadState();
}

export async function answerAlert(
  account: DevAccount,
  action: string,
  body?: object,
): Promise<void> {
  const [alert] = await account.listAlerts();
  await account.request('POST', `/alerts/${alert.id}/${action}`, body);
}

/** The states that take the vehicle's theme. Browser tests and screenshots share them. */
export const THEMED_STATES = {
  async form(context) {
    await openForm(context);
    await context.page.getByRole('radio').first().check();
  },
  async longestForm(context) {
    await openForm(context, {
      nickname: 'Grandmother’s orange campervan',
      plate: 'WWW-WW 9999E',
      showPlate: true,
      emergencyNote:
        'Our dog sometimes travels in the back. Please check he is well and wait with him',
    });
  },
  async mutedCategory(context) {
    const { account } = await openForm(context);
    await account.request('PATCH', '/preferences', { mutedCategories: ['bad_parking'] });
    await sendAlert(context.page, 'bad_parking');
    await context.page.getByRole('alert').waitFor();
  },
  async sent(context) {
    await openForm(context);
    await sendAlert(context.page);
    await context.page.locator('#waiting').waitFor();
  },
  async replied(context) {
    const { account } = await openForm(context);
    await account.request('PATCH', '/preferences', { autoReplyPreset: 'will_check_soon' });
    await sendAlert(context.page);
    await answerAlert(account, 'reply', { preset: 'on_my_way' });
    await context.page.locator('#reply').waitFor();
  },
  async checkAgain(context) {
    await context.page.clock.install();
    const { account } = await openForm(context);
    await sendAlert(context.page);
    await answerAlert(account, 'acknowledge');
    await context.page.locator('#seen').waitFor();
    await context.page.clock.fastForward('02:00');
    await context.page.locator('#check').waitFor();
  },
  async pleaseWait(context) {
    const { vehicle } = await openForm(context);
    await sendAlert(context.page);
    await context.page.goto(vehicle.qrUrl);
    await sendAlert(context.page, 'window_open');
    await context.page.getByRole('timer').waitFor();
  },
} satisfies Record<string, OpenState>;

/** The states that have no active vehicle, and so no theme. */
export const NOTICE_STATES = {
  async revoked(context) {
    const { account, vehicle } = await openForm(context);
    await account.request('POST', `/vehicles/${vehicle.id}/regenerate`);
    await context.page.reload();
  },
  async paused(context) {
    const { account } = await openForm(context);
    const secondVehicle = await account.addVehicle({ nickname: 'Camper' });
    await context.server.setTier(account, 'free');
    await context.page.goto(secondVehicle.qrUrl);
  },
  async unlinked({ page, server }) {
    await page.goto((await server.request('POST', '/dev/stickers')).qrUrl);
  },
  async unknown({ page, server }) {
    await page.goto(`${server.url}/s/unknown`);
  },
  async expired({ page, server }) {
    await page.goto(`${server.url}/status/unknown`);
  },
  async privacy({ page, server }) {
    await page.goto(`${server.url}/privacy`);
  },
  async invite({ page, server }) {
    await page.goto(`${server.url}/invite/7K4MQ2XD91TB`);
  },
  async unknownInvite({ page, server }) {
    await page.goto(`${server.url}/invite/x`);
  },
  async unavailable({ page, server }) {
    await page.goto(`${server.url}/dev/outage`);
  },
  async unconfirmed({ page, server }) {
    await page.goto(`${server.url}/dev/outage?category=flat_tyre`);
  },
} satisfies Record<string, OpenState>;
