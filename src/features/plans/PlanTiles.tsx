import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Plan, Tier } from '@/api';
import {
  Badge,
  GradientCard,
  haptics,
  Icon,
  IconDisc,
  ScalePressable,
  SkeletonTile,
  Text,
  useHasLargeText,
} from '@/components';
import { useTranslation } from '@/locales';
import type { StorePlan } from '@/services/billing/types';
import { fixedColors, motion, radii, spacing, useTheme } from '@/theme';

import { PLAN_STYLES } from './planStyles';

const RING_WIDTH = 2;
const RING_GAP = 2;
const TILE_HEIGHT = 116;

interface PlanTilesProps {
  plans: Plan[];
  /** Undefined while loading. */
  storePlans: StorePlan[] | undefined;
  currentTier: Tier;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function PlanTiles({
  plans,
  storePlans,
  currentTier,
  selectedIndex,
  onSelect,
}: PlanTilesProps): ReactElement {
  const { t } = useTranslation();

  function describePrice(tier: Tier, index: number): string {
    if (index === 0) return t('plans.price.free');
    if (!storePlans) return t('plans.price.loading');
    const storePlan = storePlans.find(({ planId }) => planId === tier);
    return storePlan ? t('plans.price.monthly', { price: storePlan.price }) : t('plans.price.none');
  }

  return (
    <View role="radiogroup" style={styles.grid}>
      {plans.map(({ tier }, index) => (
        <PlanTile
          key={tier}
          tier={tier}
          price={describePrice(tier, index)}
          isCurrent={tier === currentTier}
          isSelected={index === selectedIndex}
          onPress={() => {
            haptics.select();
            onSelect(index);
          }}
        />
      ))}
    </View>
  );
}

interface PlanTileProps {
  tier: Tier;
  price: string;
  isCurrent: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function PlanTile({ tier, price, isCurrent, isSelected, onPress }: PlanTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, gradient } = PLAN_STYLES[tier];
  const hasLargeText = useHasLargeText();
  const name = t(`common.tier.${tier}`);
  return (
    <ScalePressable
      role="radio"
      aria-label={[name, price, ...(isCurrent ? [t('plans.action.current')] : [])].join(', ')}
      aria-checked={isSelected}
      pressScale={motion.cardPressScale}
      onPress={onPress}
      style={[
        styles.cell,
        hasLargeText && styles.wideCell,
        { borderColor: isSelected ? colors.primary : colors.background },
      ]}
    >
      <GradientCard gradient={gradient} style={styles.tile}>
        <View style={styles.top}>
          <IconDisc
            icon={icon}
            size={32}
            color={gradient.stops[0]}
            background={fixedColors.white}
          />
          {isCurrent ? (
            <Badge label={t('plans.currentBadge')} tone="onCard" style={styles.badge} />
          ) : (
            isSelected && <Icon name="check-circle" size={24} />
          )}
        </View>
        <View>
          <Text variant="heading">{name}</Text>
          <Text variant="secondary">{price}</Text>
        </View>
      </GradientCard>
    </ScalePressable>
  );
}

export function PlanTilesSkeleton(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.grid}>
      {Object.keys(PLAN_STYLES).map((tier) => (
        <View key={tier} style={[styles.cell, { borderColor: colors.background }]}>
          <SkeletonTile height={TILE_HEIGHT} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the tiles, not their selection rings, with the panels.
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, margin: -RING_WIDTH - RING_GAP },
  cell: {
    flexGrow: 1,
    width: '48%',
    padding: RING_GAP,
    borderWidth: RING_WIDTH,
    borderRadius: radii.card + RING_WIDTH + RING_GAP,
  },
  wideCell: { width: '100%' },
  tile: { flexGrow: 1, minHeight: TILE_HEIGHT, padding: spacing.md },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  badge: { flexShrink: 1 },
});
