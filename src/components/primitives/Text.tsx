import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type TextVariant, typography } from '@/theme';

import { type ColorProp, useForegroundColor } from './foreground';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorProp;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactElement {
  const isMuted = variant === 'secondary';
  const textColor = useForegroundColor(color, isMuted ? 'textSecondary' : 'text');
  return (
    <NativeText
      // Titles are already large; doubling them would leave one word per line.
      maxFontSizeMultiplier={variant === 'title' ? 1.3 : 2}
      style={[typography[variant], { color: textColor, textAlign: align }, style]}
      {...props}
    />
  );
}
