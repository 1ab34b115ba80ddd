import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { shadows, sizes, spacing, useTheme } from '@/theme';

import { ScalePressable } from './ScalePressable';
import { haptics } from '../feedback/haptics';
import { Text } from '../primitives/Text';

/** iOS has a trait only for 'tabbar', a value that Android rejects. */
const TRACK_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, isDark } = useTheme();
  // The selected segment is the lighter one in both appearances.
  const trackColor = isDark ? colors.surface : colors.fill;
  const selectedStyle = {
    backgroundColor: isDark ? colors.border : colors.surface,
    boxShadow: shadows.control,
  };
  return (
    <View accessibilityRole={TRACK_ROLE} style={[styles.track, { backgroundColor: trackColor }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => {
              haptics.select();
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <Text
              variant="label"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.5}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: sizes.button / 2 },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: sizes.touchTarget / 2,
  },
});
