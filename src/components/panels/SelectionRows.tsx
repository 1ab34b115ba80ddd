import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { fixedColors, motion, radii, shadows, useTheme } from '@/theme';

import { Row, type RowProps } from './Row';
import { haptics } from '../feedback/haptics';
import { Icon } from '../primitives/Icon';
import { useHasLargeText } from '../primitives/largeText';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;

/** Only the picture of a switch: the whole row is the control. */
function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const offset = isOn ? TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: motion.fabDuration }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.control }]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

export interface SelectionRowProps extends Omit<RowProps, 'onPress'> {
  checked: boolean;
  onChange: (checked: boolean) => unknown;
}

function SelectionRow({ checked, onChange, ...props }: SelectionRowProps): ReactElement {
  return (
    <Row
      aria-label={props.label}
      aria-checked={checked}
      onPress={() => {
        haptics.select();
        onChange(props.role === 'radio' || !checked);
      }}
      {...props}
    />
  );
}

export function SwitchRow(props: SelectionRowProps): ReactElement {
  const indicator = <SwitchIndicator isOn={props.checked} />;
  const placement = useHasLargeText() ? { accessory: indicator } : { trailing: indicator };
  return (
    <SelectionRow role="switch" accessibilityHint={props.description} {...placement} {...props} />
  );
}

const CHECK_ICONS = {
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['radiobox-blank', 'radiobox-marked'],
} as const;

export function CheckRow({
  role = 'checkbox',
  ...props
}: SelectionRowProps & { role?: 'checkbox' | 'radio' }): ReactElement {
  const icon = CHECK_ICONS[role][props.checked ? 1 : 0];
  return (
    <SelectionRow
      role={role}
      // The label replaces the row's texts, and a hint can be switched off.
      aria-valuetext={[props.description, props.badge].filter(Boolean).join(', ') || undefined}
      trailing={<Icon name={icon} size={24} color={props.checked ? 'primary' : 'control'} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radii.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.white,
    boxShadow: shadows.control,
  },
});
