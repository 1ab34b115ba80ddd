import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 220;
const MAX_FONT_SCALE = 2;
const MAX_FIXED_AREA_FONT_SCALE = 1.5;

const FontScaleLimitContext = createContext(MAX_FONT_SCALE);

export function useFontScaleLimit(): number {
  return use(FontScaleLimitContext);
}

/** Whether text is so large for the window that words break when anything stands beside them. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}

/** Hides an icon or a drawing when large text needs its space. */
export function Decoration({ children }: { children: ReactNode }): ReactNode {
  return useHasLargeText() ? null : children;
}

/** Limits the font scale in an area that does not scroll and would otherwise cover the content. */
export function FixedArea({ children }: { children: ReactNode }): ReactElement {
  return (
    <FontScaleLimitContext value={MAX_FIXED_AREA_FONT_SCALE}>{children}</FontScaleLimitContext>
  );
}
