import { createContext, use } from 'react';

import { type ColorName, useTheme } from '@/theme';

/** A token name, or a literal colour such as a gradient's foreground. */
export type ColorProp = ColorName | (string & {});

/** The default colour of text and icons inside a coloured card. */
export const ForegroundContext = createContext<string | undefined>(undefined);

export function useForegroundColor(color: ColorProp | undefined, fallback: ColorName): string {
  const { colors } = useTheme();
  const inheritedColor = use(ForegroundContext);
  const value = color ?? inheritedColor ?? fallback;
  return value in colors ? colors[value as ColorName] : value;
}
