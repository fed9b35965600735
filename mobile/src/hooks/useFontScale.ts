import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../constants/typography';

/** The factor by which the app's text is enlarged. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
