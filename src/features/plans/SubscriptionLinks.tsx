import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { Icon, Panel, Row, Section } from '@/components';
import { usePrivacyLink } from '@/features/welcome';
import { useTranslation } from '@/locales';
import { useServices } from '@/services';

import type { PurchaseFlow } from './usePurchaseFlow';

// App Review requires a subscription screen to link to the terms of use and the privacy policy.
const APPLE_TERMS_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

interface SubscriptionLinksProps {
  flow: PurchaseFlow;
  /** Undefined without a subscription. */
  onManage: (() => void) | undefined;
}

export function SubscriptionLinks({ flow, onManage }: SubscriptionLinksProps): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const openPrivacyPage = usePrivacyLink();
  const linkProps = { role: 'link', trailing: <Icon name="open-in-new" size={18} /> } as const;
  return (
    <Section footer={t('plans.renewalTerms')}>
      <Panel>
        <Row
          icon="restore"
          label={t('plans.restore.action')}
          loading={flow.operation === 'restore'}
          onPress={flow.restorePurchases}
        />
        {onManage && (
          <Row
            {...linkProps}
            icon="credit-card-outline"
            label={t('plans.action.manage')}
            onPress={onManage}
          />
        )}
        {billing.provider === 'app_store' && (
          <Row
            {...linkProps}
            icon="file-document-outline"
            label={t('plans.terms')}
            onPress={() => openURL(APPLE_TERMS_URL)}
          />
        )}
        <Row
          {...linkProps}
          icon="shield-lock-outline"
          label={t('plans.privacy')}
          onPress={openPrivacyPage}
        />
      </Panel>
    </Section>
  );
}
