import { useWindowDimensions } from 'react-native';

import { sizes } from '../tokens';
import { useFontScale } from '../theme/font-scale';

const LARGE_FONT_SCALE = 1.3;

/** True when the system text size leaves no room for two columns of text on a phone. */
export function useHasLargeText(): boolean {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  return fontScale >= LARGE_FONT_SCALE && width / fontScale < sizes.form;
}
