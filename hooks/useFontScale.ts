import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/typography';

/** The factor by which `AppText` is enlarged, for sizes that must grow with it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
