import { useWindowDimensions } from 'react-native';

import { SHORT_BREAKPOINT } from '../tokens';

export function useIsShort(): boolean {
  return useWindowDimensions().height < SHORT_BREAKPOINT;
}
