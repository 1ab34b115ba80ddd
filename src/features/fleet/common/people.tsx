import type { ReactElement } from 'react';

import type { FleetPerson } from '@/api';
import { IconDisc } from '@/components';
import { InviteStatusBadge } from '@/features/invites';

export function getPersonName({ name, email }: FleetPerson): string {
  return name ?? email;
}

interface PersonProps {
  person: FleetPerson;
}

export function PersonDisc({
  person,
  isManager,
}: PersonProps & { isManager?: boolean }): ReactElement {
  const roleIcon = isManager ? 'account-tie-outline' : 'steering';
  return <IconDisc size={40} icon={person.status === 'active' ? roleIcon : 'email-outline'} />;
}

export function PendingBadge({ person: { status } }: PersonProps): ReactElement {
  return <InviteStatusBadge status="invited" inviteExpired={status === 'expired'} />;
}
