import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useListMembershipsQuery } from '@/api';
import { QueryState, Screen, Section, SkeletonRows, StatusMessage } from '@/components';
import { useTranslation } from '@/locales';

import { InviteCodeForm } from './InviteCodeForm';
import { MembershipPanel } from './MembershipPanel';

export function InviteScreen(): ReactElement {
  const { t } = useTranslation();
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const query = useListMembershipsQuery();

  return (
    <Screen title={t('invites.title')} onRefresh={query.refetch}>
      <InviteCodeForm key={code} initialCode={code} />
      <Section title={t('invites.listTitle')}>
        <QueryState query={query} skeleton={<SkeletonRows count={2} />}>
          {({ items }) =>
            items.length > 0 ? (
              items.map((item) => <MembershipPanel key={item.id} membership={item} />)
            ) : (
              <StatusMessage
                icon="account-multiple-outline"
                title={t('invites.empty.title')}
                message={t('invites.empty.message')}
              />
            )
          }
        </QueryState>
      </Section>
    </Screen>
  );
}
