import { useWindowDimensions } from 'react-native';

const NARROW_BREAKPOINT = 375;
const SHORT_BREAKPOINT = 700;

/** Compares the window with the layout breakpoints. A larger font scale counts as a smaller window. */
export function useScreenSize(): { isNarrow: boolean; isShort: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  return { isNarrow: width / fontScale < NARROW_BREAKPOINT, isShort: height / fontScale < SHORT_BREAKPOINT };
}
