export { InviteLinkScreen as default } from '@/features/invites/InviteLinkScreen';
