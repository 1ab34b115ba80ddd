export { InviteStatusBadge } from './InviteStatusBadge';
export { usePendingInvite } from './usePendingInvite';
