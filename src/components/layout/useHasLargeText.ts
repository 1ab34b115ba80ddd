import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 220;

/** Whether text is so large for the window that words break when anything stands beside them. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
