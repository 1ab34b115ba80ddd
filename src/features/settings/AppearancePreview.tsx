import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScalePressable, Text } from '@/components';
import { type Colors, gradients, radii, spacing, useTheme } from '@/theme';

interface AppearancePreviewProps {
  label: string;
  palette: Colors;
  isActive: boolean;
  onPress: () => void;
}

/** A miniature of the home screen in `palette`. */
export function AppearancePreview({
  label,
  palette,
  isActive,
  onPress,
}: AppearancePreviewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ScalePressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.preview}>
      <View style={[styles.outline, isActive && { borderColor: colors.primary }]}>
        <View
          style={[
            styles.phone,
            { backgroundColor: palette.background, borderColor: colors.border },
          ]}
        >
          <View style={[styles.title, { backgroundColor: palette.text }]} />
          {[gradients.blue, gradients.green].map(({ stops, foreground }) => (
            <View key={stops[0]} style={[styles.card, { backgroundColor: stops[1] }]}>
              <View style={[styles.disc, { backgroundColor: foreground }]} />
              <View style={[styles.code, { backgroundColor: foreground }]} />
            </View>
          ))}
          <View style={[styles.fab, { backgroundColor: palette.text }]} />
        </View>
      </View>
      <Text variant="label" color={isActive ? 'primary' : 'textSecondary'}>
        {label}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, alignItems: 'center', gap: spacing.sm },
  outline: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.card + 5 },
  phone: { width: 96, gap: 6, padding: spacing.sm, borderWidth: 1, borderRadius: radii.card },
  title: { width: 40, height: 8, marginTop: spacing.sm, borderRadius: radii.pill },
  card: { height: 46, justifyContent: 'space-between', padding: 6, borderRadius: 6 },
  disc: { width: 10, height: 10, borderRadius: radii.pill },
  code: { width: 16, height: 16, alignSelf: 'flex-end', borderRadius: 2 },
  fab: {
    width: 16,
    height: 16,
    alignSelf: 'flex-end',
    marginTop: spacing.sm,
    borderRadius: radii.pill,
  },
});
