import type { SceneContext, Scenes } from '../screenshots/scene';

const LONG_PRESS_MS = 600;
const REPLIES = [
  'Moving it now, sorry!',
  'I’m in the café opposite',
  'Thank you so much for letting me know. I’m in a meeting, but I’ll be down in about fifteen minutes.',
  'The garage already knows',
];

async function openReplies({ open, server }: SceneContext, texts = REPLIES): Promise<void> {
  const account = await server.createAccount({ tier: 'ultimate' });
  for (const text of texts) await account.request('POST', '/quick-replies', { text });
  await open('/quick-replies', account);
}

async function openActions(context: SceneContext): Promise<void> {
  await openReplies(context);
  await context.page.getByText(REPLIES[1]).click();
}

export default {
  list: (context) => openReplies(context),
  empty: (context) => openReplies(context, []),
  full: (context) =>
    openReplies(context, [
      ...REPLIES,
      ...[2, 5, 10, 15, 20, 30].map((n) => `Back in ${n} minutes`),
    ]),
  async dragged(context) {
    const { page } = context;
    await openReplies(context);
    await page.getByText(REPLIES[0]).hover();
    await page.mouse.down();
    await page.waitForTimeout(LONG_PRESS_MS);
    await page.mouse.move(200, 330, { steps: 12 });
    const reorderResponse = page.waitForResponse(/quick-reply-order/);
    await page.mouse.up();
    await reorderResponse;
  },
  actions: openActions,
  async edit(context) {
    await openActions(context);
    await context.page.getByText(context.t('common.edit'), { exact: true }).click();
  },
  async delete(context) {
    await openActions(context);
    await context.page.getByText(context.t('common.delete'), { exact: true }).click();
  },
  async locked({ open, server }) {
    await open('/quick-replies', await server.createAccount());
  },
  async loading(context) {
    await context.stallRequests('/quick-replies');
    await openReplies(context, []);
  },
  async error(context) {
    await context.failRequests('/quick-replies');
    await openReplies(context, []);
  },
} satisfies Scenes;
