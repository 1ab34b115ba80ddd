import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  type CategoryName,
  categoryStyles,
  fixedColors,
  type GradientName,
  gradients,
  radii,
  spacing,
} from '@/theme';

import { GradientCard } from './GradientCard';
import { Icon, type IconName } from '../primitives/Icon';
import { IconDisc } from '../primitives/IconDisc';

const SCENE_WIDTH = 312;
const SCENE_HEIGHT = 176;
/** The screen's gutters and the card's padding. */
const HORIZONTAL_INSET = 74;

const TILES = [
  { category: 'headlights_on', style: { top: 4, left: 0, transform: [{ rotate: '-12deg' }] } },
  { category: 'window_open', style: { top: 4, right: 0, transform: [{ rotate: '12deg' }] } },
  { category: 'bad_parking', style: { bottom: 4, left: 6, transform: [{ rotate: '-6deg' }] } },
  { category: 'flat_tyre', style: { bottom: 4, right: 6, transform: [{ rotate: '7deg' }] } },
] satisfies { category: CategoryName; style: object }[];

export interface IllustrationProps {
  icon: IconName;
  /** Glyphs for the four tiles around the card. The default is four alert categories. */
  tileIcons?: readonly [IconName, IconName, IconName, IconName];
  colour?: GradientName;
  /** Replaces the disc on the centre card. */
  children?: ReactNode;
}

export function Illustration({
  icon,
  tileIcons,
  colour = 'blue',
  children,
}: IllustrationProps): ReactElement {
  const gradient = gradients[colour];
  const scale = Math.min(1, (useWindowDimensions().width - HORIZONTAL_INSET) / SCENE_WIDTH);
  const scaleStyle = { marginVertical: (SCENE_HEIGHT * (scale - 1)) / 2, transform: [{ scale }] };
  return (
    <View aria-hidden style={[styles.scene, scaleStyle]}>
      {TILES.map(({ category, style }, index) => (
        <View
          key={category}
          style={[styles.tile, { backgroundColor: categoryStyles[category].color }, style]}
        >
          <Icon
            name={tileIcons?.[index] ?? categoryStyles[category].icon}
            size={32}
            color={fixedColors.white}
          />
        </View>
      ))}
      <GradientCard gradient={gradient} style={styles.card}>
        {children ?? (
          <>
            <IconDisc
              icon={icon}
              size={72}
              color={gradient.stops[0]}
              background={fixedColors.white}
            />
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </>
        )}
      </GradientCard>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    width: SCENE_WIDTH,
    height: SCENE_HEIGHT,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  tile: {
    position: 'absolute',
    width: '24%',
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  card: {
    width: 116,
    height: 152,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: 0,
  },
  line: { width: 64, height: 7, borderRadius: 4, backgroundColor: fixedColors.white, opacity: 0.8 },
  shortLine: { width: 40, opacity: 0.45 },
});
