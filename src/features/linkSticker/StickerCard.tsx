import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientCard, Icon, type IconName, Text, useHasLargeText } from '@/components';
import { fixedColors, gradients, radii, spacing } from '@/theme';

interface StickerCardProps {
  icon?: IconName;
  caption: string;
  shortCode: string;
}

/** A pre-printed sticker in miniature, with its short code where the real one has it. */
export function StickerCard({ icon, caption, shortCode }: StickerCardProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <GradientCard gradient={gradients.orange} style={styles.card}>
      <View style={styles.tile}>
        <Icon name="qrcode" size={72} color={fixedColors.ink} />
        <Text variant="label" color={fixedColors.ink} maxFontSizeMultiplier={1.3}>
          {shortCode}
        </Text>
      </View>
      <View style={[styles.caption, hasLargeText && styles.wideCaption]}>
        {icon && <Icon name={icon} size={28} />}
        <Text variant="bodyMedium">{caption}</Text>
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  tile: {
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: fixedColors.white,
  },
  caption: { flexGrow: 1, flexBasis: 120, gap: spacing.xs },
  wideCaption: { flexBasis: '100%' },
});
