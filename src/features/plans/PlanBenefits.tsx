import type { ReactElement } from 'react';

import type { Entitlements, Plan } from '@/api';
import { IconDisc, type IconName, Panel, Row, Section } from '@/components';
import { useTranslation } from '@/locales';

type Feature = Exclude<keyof Entitlements, 'vehicleLimit'>;

const FEATURE_ICONS: Record<Feature, IconName> = {
  stickerOrders: 'sticker-outline',
  autoReply: 'message-reply-text-outline',
  quietHours: 'weather-night',
  scentGift: 'gift-outline',
  recipients: 'account-multiple-outline',
  customReplies: 'message-draw',
  categoryFilter: 'filter-outline',
  emergencyNote: 'note-alert-outline',
  analytics: 'chart-bar',
  pageThemes: 'palette-outline',
  fleet: 'view-dashboard-outline',
};

/** What every plan has, which no entitlement describes. */
const BASE_ICONS = {
  alerts: 'bell-ring-outline',
  codes: 'qrcode',
  emergencies: 'alarm-light-outline',
} satisfies Record<string, IconName>;

const BENEFIT_ICONS = { ...BASE_ICONS, ...FEATURE_ICONS };

interface PlanBenefitsProps {
  plan: Plan;
  /** The next lower plan, whose benefits this one includes. */
  previousPlan: Plan | undefined;
}

export function PlanBenefits({ plan, previousPlan }: PlanBenefitsProps): ReactElement {
  const { t } = useTranslation();
  const { vehicleLimit } = plan.entitlements;
  const benefits = previousPlan
    ? (Object.keys(FEATURE_ICONS) as Feature[]).filter(
        (feature) => plan.entitlements[feature] && !previousPlan.entitlements[feature],
      )
    : (Object.keys(BASE_ICONS) as (keyof typeof BASE_ICONS)[]);
  const title = previousPlan
    ? t('plans.includesPrevious', { tier: t(`common.tier.${previousPlan.tier}`) })
    : t('plans.includesBase');

  return (
    <Section title={title}>
      <Panel>
        <BenefitRow
          icon="car-multiple"
          label={
            vehicleLimit === null
              ? t('plans.vehicles.unlimited')
              : t('plans.vehicles.limit', { count: vehicleLimit })
          }
          description={t('plans.vehicles.description')}
        />
        {benefits.map((benefit) => (
          <BenefitRow
            key={benefit}
            icon={BENEFIT_ICONS[benefit]}
            label={t(`plans.benefit.${benefit}.label`)}
            description={t(`plans.benefit.${benefit}.description`)}
          />
        ))}
      </Panel>
    </Section>
  );
}

interface BenefitRowProps {
  icon: IconName;
  label: string;
  description: string;
}

function BenefitRow({ icon, ...text }: BenefitRowProps): ReactElement {
  return (
    <Row accessible emphasis="medium" leading={<IconDisc icon={icon} size={40} />} {...text} />
  );
}
