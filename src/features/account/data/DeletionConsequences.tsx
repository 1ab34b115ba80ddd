import type { ReactElement } from 'react';

import type { DeletionImpact } from '@/api';
import { Panel, Row, Section } from '@/components';
import { useTranslation } from '@/locales';

export function DeletionConsequences({ impact }: { impact: DeletionImpact }): ReactElement {
  const { t } = useTranslation();
  const { vehicleCount, recipientCount, fleetMemberCount, unshippedOrderCount } = impact;

  return (
    <Section title={t('account.deletion.consequences')}>
      <Panel>
        {vehicleCount > 0 && (
          <Row icon="qrcode-remove" label={t('account.deletion.codes', { count: vehicleCount })} />
        )}
        {impact.ownsFleet && (
          <Row
            icon="truck-outline"
            label={t('account.deletion.fleet')}
            description={
              fleetMemberCount > 0
                ? t('account.deletion.fleetMembers', { count: fleetMemberCount })
                : undefined
            }
          />
        )}
        {recipientCount > 0 && (
          <Row
            icon="account-multiple-remove-outline"
            label={t('account.deletion.recipients', { count: recipientCount })}
          />
        )}
        {impact.hasSharedAccess && <Row icon="exit-run" label={t('account.deletion.shared')} />}
        {unshippedOrderCount > 0 && (
          <Row
            icon="sticker-remove-outline"
            label={t('account.deletion.orders', { count: unshippedOrderCount })}
          />
        )}
        <Row
          icon="eraser"
          label={t('account.deletion.erased')}
          description={t('account.deletion.erasedDetail')}
        />
        <Row icon="calendar-remove-outline" label={t('account.deletion.erasedLater')} />
      </Panel>
    </Section>
  );
}
