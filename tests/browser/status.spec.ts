import { expect, test } from './fixtures';
import { answerAlert, openForm, sendAlert, THEMED_STATES } from '../../dev/tools/scannerStates';

test('an acknowledgement appears as Seen, with the local time', async ({ page, server }) => {
  const { account } = await openForm({ page, server });
  await sendAlert(page);
  await expect(page.getByText('Seen')).toBeHidden();

  await answerAlert(account, 'acknowledge');

  await expect(page.getByRole('listitem')).toHaveText([/^Sent\d\d:\d\d$/, /^Seen\d\d:\d\d$/]);
});

test('a reply appears beside the auto-reply', async ({ page, server }) => {
  await THEMED_STATES.replied({ page, server });

  await expect(page.locator('q')).toHaveText(['On my way', 'Thanks, I’ll check soon']);
  await expect(page.getByText('Waiting for a reply')).toBeHidden();
});

test('a second reply replaces the first', async ({ page, server }) => {
  const { account } = await openForm({ page, server });
  await sendAlert(page);
  await answerAlert(account, 'reply', { preset: 'on_my_way' });
  await expect(page.locator('q')).toHaveText('On my way');

  await answerAlert(account, 'reply', { preset: 'five_minutes' });

  await expect(page.locator('q')).toHaveText('There in 5 minutes');
});

test('markup in a reply stays text', async ({ page, server }) => {
  const { account } = await openForm({ page, server });
  const reply = await account.request('POST', '/quick-replies', { text: '<b>Back</b> & soon' });
  await sendAlert(page);

  await answerAlert(account, 'reply', { quickReplyId: reply.id });

  await expect(page.locator('q')).toHaveText('<b>Back</b> & soon');
});

test('the status survives a reload without a second alert', async ({ page, server }) => {
  const { account } = await openForm({ page, server });
  await sendAlert(page);

  await page.reload();

  await expect(page.getByRole('heading')).toHaveText('Owner notified');
  expect(await account.listAlerts()).toHaveLength(1);
});

test('polling resumes after a failed request', async ({ page, server }) => {
  const { account } = await openForm({ page, server });
  await page.route(/progress/, (route) => route.abort(), { times: 1 });
  await sendAlert(page);

  await answerAlert(account, 'reply', { preset: 'on_my_way' });

  await expect(page.getByText('On my way')).toBeVisible();
});

test('Check again is offered after two minutes, and resumes polling', async ({ page, server }) => {
  await page.clock.install();
  const { account } = await openForm({ page, server });
  await sendAlert(page);
  const link = page.getByRole('link', { name: 'Check again' });
  await expect(link).toBeHidden();

  await page.clock.fastForward('02:00');
  await link.tap();
  await expect(page.getByText('Waiting for a reply')).toBeVisible();
  await answerAlert(account, 'reply', { preset: 'on_my_way' });

  await expect(page.getByText('On my way')).toBeVisible();
});
