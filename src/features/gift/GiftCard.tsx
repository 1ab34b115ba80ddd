import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { Gift } from '@/api';
import { Badge, Decoration, GradientCard, Text } from '@/components';
import { useTranslation } from '@/locales';
import { fixedColors, gradients, spacing } from '@/theme';

/** A scented card with a leaf on it, hanging from its cord. */
function ScentDrawing({ color }: { color: string }): ReactElement {
  const line = { fill: 'none', strokeWidth: 2.5, strokeLinecap: 'round' } as const;
  return (
    <Svg width={84} height={105} viewBox="0 0 96 120">
      <Rect x={20} y={36} width={56} height={84} rx={16} fill={fixedColors.white} />
      <Path d="M48 0V44" stroke={fixedColors.white} {...line} />
      <Circle cx={48} cy={48} r={3.5} fill={color} />
      <Path d="M62 66C40 66 32 78 35 97C56 101 65 88 62 66Z" fill={color} />
      <Path d="M32 105C38 93 45 84 54 76" stroke={color} {...line} />
      <Path d="M39 93C43 87 47 82 54 76" stroke={fixedColors.white} {...line} />
      <Path
        d="M9 62C2 70 15 78 8 88M87 74C94 82 81 90 88 100"
        stroke={fixedColors.white}
        opacity={0.6}
        {...line}
      />
    </Svg>
  );
}

export function GiftCard({ gift }: { gift: Gift }): ReactElement {
  const { t } = useTranslation();
  const gradient = gift.status === 'opted_out' ? gradients.grey : gradients.teal;
  const isPacking = ['paid', 'printing'].includes(gift.shipments[0]?.status);
  const summary = gift.status === 'scheduled' && !isPacking ? 'next_month' : gift.status;
  return (
    <GradientCard gradient={gradient} style={styles.card}>
      <View style={styles.top}>
        <View style={styles.text}>
          <Badge tone="onCard" label={t(`gift.status.${gift.status}`)} />
          <Text variant="heading">{t('gift.headline')}</Text>
        </View>
        <Decoration>
          <View aria-hidden style={styles.drawing}>
            <ScentDrawing color={gradient.stops[0]} />
          </View>
        </Decoration>
      </View>
      <Text>{t(`gift.summary.${summary}`)}</Text>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  top: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
  drawing: { marginTop: -spacing.lg },
});
