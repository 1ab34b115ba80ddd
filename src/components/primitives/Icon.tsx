import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { sizes } from '@/theme';

import { type ColorProp, useForegroundColor } from './foreground';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap | 'car-window';

/** A side window with its glass half lowered; the icon font has only house windows. */
const CAR_WINDOW_PATH =
  'M10.4 4H20a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2v-4.2a2 2 0 0 1 .5-1.3l6.4-7.8A2 2 0 0 1 10.4 4Zm0 2L4 13.8V15h16V6Zm3.1 1.2h2V10H18l-3.5 3.6L11 10h2.5Z';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorProp;
}

/** Decorative: the control that holds it carries the label. */
export function Icon({ name, size = sizes.icon, color }: IconProps): ReactElement {
  const iconColor = useForegroundColor(color, 'icon');
  return (
    <View aria-hidden>
      {name === 'car-window' ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path d={CAR_WINDOW_PATH} fill={iconColor} fillRule="evenodd" />
        </Svg>
      ) : (
        <MaterialCommunityIcons name={name} size={size} color={iconColor} />
      )}
    </View>
  );
}
