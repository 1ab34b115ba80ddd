import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { type RecipientPage, useEntitlements, useListRecipientsQuery } from '@/api';
import {
  Banner,
  Button,
  EmptyCard,
  LockedFeature,
  Panel,
  QueryState,
  Screen,
  Section,
  SkeletonRows,
} from '@/components';
import { useTranslation } from '@/locales';

import { RecipientRow } from './RecipientRow';

function openInviteForm(): void {
  router.push('/recipients/new');
}

export function RecipientsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useListRecipientsQuery();
  const isLocked = useEntitlements()?.recipients === false;
  const recipientCount = query.data?.items.length ?? 0;
  const hasRoom = recipientCount < (query.data?.recipientLimit ?? 0);

  return (
    <Screen
      title={t('recipients.title')}
      onRefresh={query.refetch}
      footer={
        !isLocked &&
        recipientCount > 0 &&
        hasRoom && (
          <Button label={t('recipients.invite')} icon="account-plus" onPress={openInviteForm} />
        )
      }
    >
      <QueryState query={query} skeleton={<SkeletonRows count={3} />}>
        {(page) => <RecipientList page={page} isLocked={isLocked} />}
      </QueryState>
    </Screen>
  );
}

interface RecipientListProps {
  page: RecipientPage;
  isLocked: boolean;
}

function RecipientList({
  page: { items, recipientLimit: limit },
  isLocked,
}: RecipientListProps): ReactElement {
  const { t } = useTranslation();
  if (items.length === 0) {
    const card = {
      icon: 'account-multiple',
      title: t('recipients.empty.title'),
      message: t('recipients.empty.message', { limit }),
    } as const;
    return isLocked ? (
      <LockedFeature tier="ultimate" {...card} />
    ) : (
      <EmptyCard
        {...card}
        colour="green"
        action={{ label: t('recipients.invite'), onPress: openInviteForm }}
      />
    );
  }
  return (
    <>
      {isLocked && (
        <Banner
          tone="warning"
          icon="lock-outline"
          title={t('recipients.paused.title')}
          message={t('recipients.paused.message')}
          action={{
            label: t('common.seePlans'),
            onPress: () => router.push('/plans?tier=ultimate'),
          }}
        />
      )}
      <Section
        title={t('recipients.count', { used: items.length, limit })}
        footer={
          isLocked
            ? undefined
            : t(items.length < limit ? 'recipients.permissions' : 'recipients.full')
        }
      >
        <Panel>
          {items.map((recipient) => (
            <RecipientRow key={recipient.id} recipient={recipient} isLocked={isLocked} />
          ))}
        </Panel>
      </Section>
    </>
  );
}
