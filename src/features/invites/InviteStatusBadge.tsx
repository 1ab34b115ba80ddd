import type { ReactElement } from 'react';

import type { MembershipStatus } from '@/api';
import { Badge } from '@/components';
import { useTranslation } from '@/locales';

interface InviteStatusBadgeProps {
  status: MembershipStatus;
  inviteExpired: boolean;
}

export function InviteStatusBadge({ status, inviteExpired }: InviteStatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  if (status === 'active') {
    return <Badge tone="success" icon="check" label={t('invites.status.active')} />;
  }
  return inviteExpired ? (
    <Badge tone="warning" icon="clock-alert-outline" label={t('invites.status.expired')} />
  ) : (
    <Badge icon="clock-outline" label={t('invites.status.invited')} />
  );
}
