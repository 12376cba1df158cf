import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasLargeText } from '../hooks/use-has-large-text';
import { colors, sizes } from '../tokens';

/** Keeps a row that scrolls under the footer from ending in a hard edge. */
const FOOTER_FADE_STYLE = {
  position: 'absolute',
  top: -16,
  left: 0,
  right: 0,
  height: 16,
  pointerEvents: 'none',
} as const;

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
    <View className="gap-2.5 px-gutter pb-screen-bottom pt-2 wide:pb-10" style={column}>
      {!isFooterScrolling && (
        <LinearGradient
          colors={[colors.transparent, colors.background]}
          style={FOOTER_FADE_STYLE}
        />
      )}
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
            <View className={`grow px-gutter pb-screen-bottom ${contentClassName}`} style={column}>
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
