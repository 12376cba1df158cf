import { useWindowDimensions } from 'react-native';

import { WIDE_BREAKPOINT } from '../tokens';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_BREAKPOINT;
}
