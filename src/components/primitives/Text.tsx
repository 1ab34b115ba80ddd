import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type TextVariant, typography } from '@/theme';

import { type ColorProp, useForegroundColor } from './foreground';
import { useFontScaleLimit } from './largeText';

/** These start large, so they grow less than body text, as the system's own headings do. */
const FONT_SCALE_LIMITS: Partial<Record<TextVariant, number>> = {
  title: 1.3,
  heading: 1.6,
  code: 1.6,
};

export interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ColorProp;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactElement {
  const isMuted = variant === 'secondary';
  const textColor = useForegroundColor(color, isMuted ? 'textSecondary' : 'text');
  const areaLimit = useFontScaleLimit();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(areaLimit, FONT_SCALE_LIMITS[variant] ?? areaLimit)}
      style={[typography[variant], { color: textColor, textAlign: align }, style]}
      {...props}
    />
  );
}
