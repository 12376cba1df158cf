import { useWindowDimensions } from 'react-native';

import { NARROW_BREAKPOINT } from '../tokens';

export function useIsNarrow(): boolean {
  return useWindowDimensions().width < NARROW_BREAKPOINT;
}
