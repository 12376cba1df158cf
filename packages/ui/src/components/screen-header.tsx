import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '../hooks/use-has-large-text';
import { MAX_BAR_FONT_SCALE } from '../tokens';
import { IconButton } from './icon-button';
import { Text } from './text';

interface ScreenHeaderProps {
  title: string;
  /** Makes this the smaller header of a pushed screen. */
  back?: { label: string; onPress(): void };
  actions?: ReactNode;
}

export function ScreenHeader({ title, back, actions }: ScreenHeaderProps) {
  const hasLargeText = useHasLargeText();
  const hasSmallTitle = Boolean(back) || (hasLargeText && Boolean(actions));

  return (
    <View className={`flex-row items-center gap-2 wide:pt-10 ${back ? 'py-2' : 'pb-4 pt-3'}`}>
      {back && (
        <View className="-ml-4 -mr-2">
          <IconButton icon="chevron-left" iconSize={26} {...back} />
        </View>
      )}
      <View className="min-h-touch-target flex-1 justify-center">
        <Text
          role="heading"
          aria-level={1}
          variant={hasSmallTitle ? 'heading' : 'title'}
          color="primary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}
