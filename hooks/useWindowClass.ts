import { useWindowDimensions } from 'react-native';

/** In dp at the default text size. Below it, a row's icon tile would leave less than a long word's width. */
const MIN_REGULAR_WIDTH = 250;
const MIN_REGULAR_HEIGHT = 740;

interface WindowClass {
  /** Large text leaves few characters to a line. */
  isNarrow: boolean;
  /** Decoration would push a screen's main button out of view. */
  isShort: boolean;
}

export function useWindowClass(): WindowClass {
  const { width, height, fontScale } = useWindowDimensions();
  return { isNarrow: width / fontScale < MIN_REGULAR_WIDTH, isShort: height < MIN_REGULAR_HEIGHT };
}
