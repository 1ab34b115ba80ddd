import type { ReactElement } from 'react';
import { Image } from 'react-native';

export function Logo({ size = 80 }: { size?: number }): ReactElement {
  return (
    <Image
      aria-hidden
      source={require('../../../assets/splash-icon.png')}
      style={{ width: size, height: size }}
    />
  );
}
