import type { ReactElement } from 'react';

import { useGetAccountQuery } from '@/api';
import { LockedFeature, QueryState, Screen } from '@/components';
import { useTranslation } from '@/locales';

import { ILLUSTRATION } from './illustration';
import { ReplyEditor } from './ReplyEditor';
import { ReplyListSkeleton } from './ReplyList';
import { MAX_REPLY_COUNT } from './useQuickReplies';

export function QuickRepliesScreen(): ReactElement {
  const { t } = useTranslation();
  const accountQuery = useGetAccountQuery(undefined, { refetchOnMountOrArgChange: false });
  if (accountQuery.data?.entitlements.customReplies) return <ReplyEditor />;
  return (
    <Screen title={t('quickReplies.title')}>
      <QueryState query={accountQuery} skeleton={<ReplyListSkeleton />}>
        {() => (
          <LockedFeature
            {...ILLUSTRATION}
            tier="ultimate"
            title={t('quickReplies.pitch.title')}
            message={t('quickReplies.pitch.message', { limit: MAX_REPLY_COUNT })}
          />
        )}
      </QueryState>
    </Screen>
  );
}
