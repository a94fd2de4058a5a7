import { useWindowDimensions } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '@/styles/typography';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 640;

type LayoutConstraints = {
  /** The system's text size is too large for text to stand beside a picture or other text. */
  hasLargeText: boolean;
  isNarrow: boolean;
  isShort: boolean;
};

export function useLayoutConstraints(): LayoutConstraints {
  const { fontScale, width, height } = useWindowDimensions();
  return {
    hasLargeText: fontScale >= COMPACT_MAX_FONT_SCALE,
    isNarrow: width < MIN_REGULAR_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
  };
}
