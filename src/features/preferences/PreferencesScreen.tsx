import type { ReactElement } from 'react';

import { useEntitlements } from '@/api';
import { Banner, Panel, QueryState, Screen, Section, SkeletonRows, SwitchRow } from '@/components';
import { PushPermissionBanner, SirenWarning, TestAlertRow } from '@/features/notifications';
import { useTranslation } from '@/locales';
import { useIsOnline } from '@/store';

import { AutoReplySection } from './AutoReplySection';
import { CategorySection } from './CategorySection';
import { QuietHoursSection } from './QuietHoursSection';
import { type SectionProps, usePreferences } from './usePreferences';

function EmergencySection({ preferences, onChange }: SectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('preferences.emergencies.title')}>
      <Panel>
        <SwitchRow
          icon="alarm-light-outline"
          label={t('preferences.emergencies.siren')}
          description={t('preferences.emergencies.sirenDescription')}
          checked={preferences.siren}
          onChange={(siren) => onChange({ siren })}
        />
        <SwitchRow
          icon="repeat"
          label={t('preferences.emergencies.reminders')}
          description={t('preferences.emergencies.remindersDescription')}
          checked={preferences.reminders}
          onChange={(reminders) => onChange({ reminders })}
        />
        <TestAlertRow />
      </Panel>
      {preferences.siren && <SirenWarning />}
    </Section>
  );
}

export function PreferencesScreen(): ReactElement {
  const { t } = useTranslation();
  const entitlements = useEntitlements();
  const isOnline = useIsOnline();
  const { query, saveUpdate } = usePreferences();
  return (
    <Screen title={t('preferences.title')} onRefresh={query.refetch}>
      <PushPermissionBanner />
      <QueryState
        query={query}
        skeleton={
          <>
            <SkeletonRows count={3} leadingSize={22} />
            <SkeletonRows count={2} leadingSize={22} />
          </>
        }
      >
        {(preferences) => {
          const section = { preferences, onChange: saveUpdate };
          return (
            <>
              {!isOnline && (
                <Banner tone="warning" icon="wifi-off" message={t('preferences.needsConnection')} />
              )}
              <EmergencySection {...section} />
              {entitlements?.quietHours && <QuietHoursSection {...section} />}
              {entitlements && <AutoReplySection {...section} entitlements={entitlements} />}
              {entitlements && (
                <CategorySection {...section} isEntitled={entitlements.categoryFilter} />
              )}
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}
