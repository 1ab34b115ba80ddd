import type { DevAccount, DevClient } from '../../tools/devClient';
import { addRecipient, createUniqueEmail, inviteRecipient } from '../../tools/invites';
import type { Scene, Scenes } from '../screenshots/scene';

const SAMPLE_CODE = '7K4M-Q2XD-91TB';

interface Family {
  owner: DevAccount;
  member: DevAccount;
  recipientId: string;
}

async function createFamily(server: DevClient, inviteCount = 1): Promise<Family> {
  const owner = await server.createAccount({ tier: 'ultimate' });
  const member = await server.createAccount({
    name: 'Sam Taylor',
    email: createUniqueEmail('sam'),
  });
  const hatch = await owner.addVehicle({ colour: 'blue', plate: 'AB12 CDE' });
  const camper = await owner.addVehicle({ nickname: 'Camper', colour: 'green' });
  await owner.addVehicle({ nickname: 'Work van', colour: 'orange', plate: 'KX70 VAN' });
  const { id: recipientId } = await addRecipient(server, owner, [hatch, camper], member);
  const emails = ['kim@example.com', 'maximiliane.featherstonehaugh@example.com', 'jo@example.com'];
  for (const email of emails.slice(0, inviteCount)) await inviteRecipient(owner, [hatch], email);
  return { owner, member, recipientId };
}

const openRecipients: Scene = async ({ open, server }) =>
  open('/recipients', (await createFamily(server)).owner);

const openActions: Scene = async (context) => {
  await openRecipients(context);
  await context.page.getByText('kim@example.com').click();
};

const openInviteForm: Scene = async ({ open, server }) =>
  open('/recipients/new', (await createFamily(server)).owner);

const openMemberships: Scene = async ({ open, server }) =>
  open('/invite', (await createFamily(server)).member);

const openInviteLink: Scene = async ({ open, server }) =>
  open(`/invite/${SAMPLE_CODE}`, await server.createAccount());

export default {
  recipients: openRecipients,
  recipientsLocked: async ({ open, server }) => open('/recipients', await server.createAccount()),
  recipientsEmpty: async ({ open, server }) =>
    open('/recipients', await server.createAccount({ tier: 'ultimate' })),
  recipientsFull: async ({ open, server }) =>
    open('/recipients', (await createFamily(server, 3)).owner),
  async recipientsPaused({ open, server }) {
    const { owner } = await createFamily(server);
    await server.setTier(owner, 'premium');
    await open('/recipients', owner);
  },
  async recipientsLoading(context) {
    const { owner } = await createFamily(context.server);
    await context.stallRequests('/recipients');
    await context.open('/recipients', owner);
  },
  async recipientsError(context) {
    await context.failRequests('/recipients');
    await openRecipients(context);
  },
  recipientActions: openActions,
  async recipientRemoval(context) {
    await openActions(context);
    await context.page.getByRole('button', { name: context.t('common.remove') }).click();
  },
  async recipientVehicles({ open, server }) {
    const { owner, recipientId } = await createFamily(server);
    await open(`/recipients/${recipientId}`, owner);
  },
  inviteForm: openInviteForm,
  async inviteFormErrors(context) {
    await openInviteForm(context);
    await context.page.getByRole('button', { name: context.t('recipients.form.send') }).click();
  },
  linkSignedOut: ({ open }) => open(`/invite/${SAMPLE_CODE}`),
  linkSignedIn: openInviteLink,
  async codeRefused(context) {
    await openInviteLink(context);
    await context.page.getByRole('button', { name: context.t('invites.form.accept') }).click();
  },
  memberships: openMemberships,
  async membershipPaused({ open, server }) {
    const { owner, member } = await createFamily(server);
    await server.setTier(owner, 'premium');
    await open('/invite', member);
  },
  async leaveDialog(context) {
    await openMemberships(context);
    await context.page.getByText(context.t('invites.leave.action'), { exact: true }).click();
  },
} satisfies Scenes;
