import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Decoration, GradientCard, IconDisc, Text } from '@/components';
import { fixedColors, gradients, spacing } from '@/theme';

export function FleetCard({ name, detail }: { name: string; detail: string }): ReactElement {
  return (
    <GradientCard accessible gradient={gradients.teal} style={styles.card}>
      <Decoration>
        <IconDisc
          icon="van-utility"
          color={gradients.teal.stops[0]}
          background={fixedColors.white}
        />
      </Decoration>
      <View style={styles.labels}>
        <Text variant="heading">{name}</Text>
        <Text variant="secondary">{detail}</Text>
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  labels: { flex: 1 },
});
