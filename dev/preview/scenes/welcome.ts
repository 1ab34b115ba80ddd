import type { SceneContext, Scenes } from '../screenshots/scene';

async function fillSignUpForm({ open, page, t }: SceneContext): Promise<void> {
  await open('/welcome');
  await page.getByLabel(t('welcome.name')).fill('Alex Morgan');
  await page.getByLabel(t('welcome.email')).fill('alex@example.com');
  await page.getByLabel(t('welcome.password'), { exact: true }).fill('correct horse');
  await page.getByRole('heading').click();
}

function submitForm({ page, t }: SceneContext, mode: 'signIn' | 'signUp'): Promise<void> {
  return page.getByRole('button', { name: t(`welcome.${mode}`) }).click();
}

export default {
  'sign-up': fillSignUpForm,

  async 'sign-up-invalid'(context) {
    await context.open('/welcome');
    await submitForm(context, 'signUp');
  },

  async 'sign-up-loading'(context) {
    await fillSignUpForm(context);
    await context.stallRequests('/auth');
    await submitForm(context, 'signUp');
  },

  async 'sign-up-offline'(context) {
    await fillSignUpForm(context);
    await context.goOffline();
    await submitForm(context, 'signUp');
  },

  async 'sign-in-refused'(context) {
    await fillSignUpForm(context);
    await context.page.getByRole('tab', { name: context.t('welcome.signIn') }).click();
    await context.page.getByLabel(context.t('welcome.email')).fill('nobody@example.com');
    await submitForm(context, 'signIn');
  },

  async 'session-expired'({ open, server }) {
    const account = await server.createAccount();
    await account.request('POST', '/auth/signout');
    await open('/', account);
  },
} satisfies Scenes;
