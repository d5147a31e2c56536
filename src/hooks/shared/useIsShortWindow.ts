import { useWindowDimensions } from 'react-native';

/** Below this height in dp, the regular dashboard layout pushes Accept under the tab bar. */
const MIN_REGULAR_HEIGHT = 800;

export const useIsShortWindow = (): boolean => useWindowDimensions().height < MIN_REGULAR_HEIGHT;
