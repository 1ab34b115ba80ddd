export { createInviteEmailSchema, InviteEmailField } from './InviteEmailField';
export { InviteStatusBadge } from './InviteStatusBadge';
export { usePendingInvite } from './usePendingInvite';
export { LeaveRow } from './LeaveRow';
export { ROLE_ICONS } from './MembershipPanel';
