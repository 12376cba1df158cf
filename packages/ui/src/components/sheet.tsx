import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '../hooks/use-is-wide';
import { colors, sizes } from '../tokens';
import { Entrance } from './entrance';
import { focusSheetTitle, SheetLayer } from './sheet-layer';
import { Text } from './text';

const DISMISS_DISTANCE = 80;

interface SheetProps {
  title: string;
  /** Drawn before the title. */
  icon?: ReactNode;
  /** Drawn behind the content. */
  backdrop?: ReactNode;
  /** Called for the backdrop, a drag down, Escape and Back. `children` include a cancel button. */
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet, or a centered dialog in a wide window. It is open while it is mounted. */
export function Sheet({ title, icon, backdrop, onClose, children }: SheetProps) {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const [drag, setDrag] = useState<{ startY: number; distance: number } | null>(null);

  function updateDrag({ nativeEvent: { pageY } }: GestureResponderEvent) {
    const startY = drag?.startY ?? pageY;
    setDrag({ startY, distance: Math.max(pageY - startY, 0) });
  }

  function endDrag() {
    setDrag(null);
    if (drag && drag.distance > DISMISS_DISTANCE) onClose();
  }

  return (
    <SheetLayer label={title} onClose={onClose}>
      <View
        className={`flex-1 ${isWide ? 'items-center justify-center pb-6' : 'justify-end'}`}
        style={{ paddingTop: insets.top + sizes.gutter }}
      >
        <Entrance style={styles.scrim}>
          <View
            className="flex-1"
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
        </Entrance>
        <Entrance offset={isWide ? 16 : 160} style={isWide ? styles.dialog : styles.sheet}>
          <View
            className={`shrink overflow-hidden border-divider bg-card ${isWide ? 'rounded-sheet border' : 'rounded-t-sheet border-t'}`}
            style={{ transform: [{ translateY: drag?.distance ?? 0 }] }}
          >
            {backdrop}
            <View
              className={`px-gutter pb-3 ${isWide ? 'pt-7' : 'pt-2.5 web:touch-none web:select-none'}`}
              onStartShouldSetResponder={() => !isWide}
              onResponderGrant={updateDrag}
              onResponderMove={updateDrag}
              onResponderRelease={endDrag}
              onResponderTerminate={endDrag}
              onResponderTerminationRequest={() => false}
            >
              {!isWide && <View className="mb-5 h-1 w-9 self-center rounded-full bg-track" />}
              <View className="flex-row items-center gap-3">
                {icon}
                <Text
                  className="flex-1"
                  ref={focusSheetTitle}
                  role="heading"
                  aria-level={2}
                  variant="heading"
                  color="primary"
                >
                  {title}
                </Text>
              </View>
            </View>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: Math.max(isWide ? 0 : insets.bottom, sizes.gutter) },
              ]}
            >
              {children}
            </ScrollView>
          </View>
        </Entrance>
      </View>
    </SheetLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: { flexShrink: 1 },
  dialog: { flexShrink: 1, width: sizes.form },
  content: { gap: 16, paddingHorizontal: sizes.gutter, paddingTop: 4 },
});
