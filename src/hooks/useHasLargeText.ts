import { useWindowDimensions } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '@/styles/typography';

/** True when the system's text size is too large for layouts with side-by-side text. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= COMPACT_MAX_FONT_SCALE;
}
