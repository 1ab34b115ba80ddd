import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type CategoryName, categoryStyles, fixedColors, radii } from '@/theme';

import { type ColorProp, useForegroundColor } from './foreground';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  size?: number;
  color?: ColorProp;
  background?: ColorProp;
}

export function IconDisc({
  icon,
  size = 44,
  color = 'icon',
  background = 'fill',
}: IconDiscProps): ReactElement {
  const backgroundColor = useForegroundColor(background, 'fill');
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={color} />
    </View>
  );
}

interface CategoryIconProps {
  category: CategoryName;
  size?: number;
  /** A coloured glyph on white, for use on a gradient card. */
  inverted?: boolean;
}

export function CategoryIcon({ category, size, inverted }: CategoryIconProps): ReactElement {
  const { icon, color } = categoryStyles[category];
  return (
    <IconDisc
      icon={icon}
      size={size}
      color={inverted ? color : fixedColors.white}
      background={inverted ? fixedColors.white : color}
    />
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
