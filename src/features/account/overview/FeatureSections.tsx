import type { ReactElement } from 'react';

import { type Entitlements, type Tier, useAccount } from '@/api';
import { Panel, Section } from '@/components';
import { GiftRow } from '@/features/gift';
import { useTranslation } from '@/locales';

import { RouteRow } from './RouteRow';

/** The links to the plan and to the features that it includes or would unlock. */
export function FeatureSections(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const getLockBadge = (feature: keyof Entitlements, tier: Tier): string | undefined =>
    account?.entitlements[feature] === false ? t(`common.tier.${tier}`) : undefined;

  return (
    <>
      <Section title={t('account.sections.plan')}>
        <Panel>
          <RouteRow
            route="/plans"
            icon="star-circle-outline"
            label={t('account.links.plan')}
            value={account && t(`common.tier.${account.tier}`)}
          />
          <RouteRow
            route="/orders"
            icon="sticker-outline"
            label={t('orders.list.title')}
            badge={getLockBadge('stickerOrders', 'premium')}
          />
          <GiftRow />
        </Panel>
      </Section>

      <Section title={t('account.sections.alerts')}>
        <Panel>
          <RouteRow route="/preferences" icon="bell-outline" label={t('preferences.title')} />
          <RouteRow
            route="/quick-replies"
            icon="message-reply-text-outline"
            label={t('quickReplies.title')}
            badge={getLockBadge('customReplies', 'ultimate')}
          />
          <RouteRow
            route="/recipients"
            icon="account-multiple-outline"
            label={t('recipients.title')}
            badge={getLockBadge('recipients', 'ultimate')}
          />
          <RouteRow route="/invite" icon="email-open-outline" label={t('invites.title')} />
        </Panel>
      </Section>

      <Section title={t('account.sections.scanning')}>
        <Panel>
          <RouteRow
            route="/page-theme"
            icon="palette-outline"
            label={t('pageTheme.title')}
            badge={getLockBadge('pageThemes', 'ultimate')}
          />
          <RouteRow
            route="/analytics"
            icon="chart-bar"
            label={t('analytics.title')}
            badge={getLockBadge('analytics', 'ultimate')}
          />
          <RouteRow route="/account/blocked" icon="cancel" label={t('account.blocked.title')} />
        </Panel>
      </Section>
    </>
  );
}
