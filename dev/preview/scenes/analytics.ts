import type { SceneContext, Scenes } from '../screenshots/scene';

async function openSeededAnalytics({ open, server }: SceneContext): Promise<void> {
  await open('/analytics', await server.signIn('ultimate@example.com', 'kerbnote-dev'));
}

async function openNewVehicle(
  { open, server }: SceneContext,
  interceptRequests?: (pathPrefix: string) => Promise<void>,
): Promise<void> {
  const account = await server.createAccount({ tier: 'ultimate' });
  const vehicle = await account.addVehicle();
  await interceptRequests?.(`/vehicles/${vehicle.id}/analytics`);
  await open('/analytics', account);
}

export default {
  chart: openSeededAnalytics,
  async selectedDay(context) {
    await openSeededAnalytics(context);
    await context.page.getByRole('slider').click();
    await context.page.getByText(context.t('analytics.exclusions')).hover();
  },
  empty: (context) => openNewVehicle(context),
  async noVehicles({ open, server }) {
    await open('/analytics', await server.createAccount({ tier: 'ultimate' }));
  },
  async locked({ open, server }) {
    await open('/analytics', await server.createAccount());
  },
  loading: (context) => openNewVehicle(context, context.stallRequests),
  error: (context) => openNewVehicle(context, context.failRequests),
} satisfies Scenes;
