import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasLargeText } from '../theme/use-has-large-text';
import { MAX_BAR_FONT_SCALE, sizes } from '../tokens';
import { IconButton } from './icon-button';
import { Text } from './text';

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content. With large text, it scrolls with the content. */
  footer?: ReactNode;
  /** Drawn behind everything, edge to edge. */
  backdrop?: ReactNode;
  /** False for a screen with its own list. The content then has no gutter. */
  isScrollable?: boolean;
  /** False where a tab bar already covers the bottom inset. */
  hasBottomInset?: boolean;
  maxWidth?: number;
  contentClassName?: string;
  children: ReactNode;
}

/** Keeps content inside the safe area, above the keyboard, and in a centered column. */
export function Screen({
  header,
  footer,
  backdrop,
  isScrollable = true,
  hasBottomInset = true,
  maxWidth = sizes.content,
  contentClassName = '',
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const column = { width: '100%', maxWidth, alignSelf: 'center' } as const;
  const isFooterScrolling = useHasLargeText() && isScrollable;
  const footerView = footer ? (
    <View className="gap-2.5 px-gutter pb-4 pt-2 wide:pb-10" style={column}>
      {footer}
    </View>
  ) : null;

  return (
    <View
      className="flex-1 overflow-hidden bg-background"
      style={{ paddingTop: insets.top, paddingBottom: hasBottomInset ? insets.bottom : 0 }}
    >
      {backdrop}
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {header ? (
          <View className="px-gutter" style={column}>
            {header}
          </View>
        ) : null}
        {isScrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1 }}
          >
            <View className={`grow px-gutter pb-4 ${contentClassName}`} style={column}>
              {children}
            </View>
            {isFooterScrolling && footerView}
          </ScrollView>
        ) : (
          <View className={`flex-1 ${contentClassName}`} style={column}>
            {children}
          </View>
        )}
        {!isFooterScrolling && footerView}
      </KeyboardAvoidingView>
    </View>
  );
}

interface ScreenHeaderProps {
  title: string;
  /** Makes this the smaller header of a pushed screen. */
  back?: { label: string; onPress(): void };
  actions?: ReactNode;
}

export function ScreenHeader({ title, back, actions }: ScreenHeaderProps) {
  const isCrowded = useHasLargeText() && Boolean(actions);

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
          variant={back || isCrowded ? 'heading' : 'title'}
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
