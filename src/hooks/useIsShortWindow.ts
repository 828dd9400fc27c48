import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 720;

/** Whether illustrations should shrink, so that the action below them stays in view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
