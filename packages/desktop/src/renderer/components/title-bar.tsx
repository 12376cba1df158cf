import type { CompanionState } from '@regnal/core/warrants';
import { Wordmark } from '@regnal/ui';
import { View } from 'react-native';

import { UnpairButton } from './unpair-button';

/** macOS draws the window's buttons over its left end. Dragging it moves the window. */
export function TitleBar({ phase }: Pick<CompanionState, 'phase'>) {
  return (
    <View role="banner" className="h-12 flex-row items-center">
      <View className="h-full flex-1 items-center justify-center pl-24 [-webkit-app-region:drag]">
        {phase !== 'unpaired' && <Wordmark size={12} />}
      </View>
      <View className="w-24 items-end pr-4">
        {(phase === 'review' || phase === 'blocked') && <UnpairButton />}
      </View>
    </View>
  );
}
