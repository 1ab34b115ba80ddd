import { useWindowDimensions } from 'react-native';

const MIN_SCALED_HEIGHT = 750;

/** Whether a small phone or large text leaves room for little more than a card and its buttons. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_SCALED_HEIGHT;
}
