import type { SceneContext, Scenes } from '../screenshots/scene';

async function openThemes(
  { open, server }: SceneContext,
  interceptRequests?: (pathPrefix: string) => Promise<void>,
): Promise<void> {
  const account = await server.createAccount({ tier: 'ultimate' });
  const { id } = await account.addVehicle();
  await interceptRequests?.(`/vehicles/${id}/page-themes`);
  await open(`/page-theme?vehicleId=${id}`, account);
}

export default {
  classic: (context) => openThemes(context),
  async selected(context) {
    await openThemes(context);
    await context.page.getByRole('radio').nth(1).click();
  },
  async enlarged(context) {
    await openThemes(context);
    await context.page.getByRole('radio').nth(2).click();
    await context.page.getByLabel(context.t('pageTheme.enlarge.light')).click();
  },
  async locked({ open, server }) {
    await open('/page-theme', await server.createAccount());
  },
  loading: (context) => openThemes(context, context.stallRequests),
  error: (context) => openThemes(context, context.failRequests),
} satisfies Scenes;
