import { Icon, Pressable, Text } from '@regnal/ui';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

interface RevocationSwipeableProps {
  isEnabled: boolean;
  /** True from the start of a swipe. Setting it to false closes the row. */
  isOpen: boolean;
  onOpen(): void;
  onClose(): void;
  onRevoke(): void;
  children: ReactNode;
}

export function RevocationSwipeable({
  isEnabled,
  isOpen,
  onOpen,
  onClose,
  onRevoke,
  children,
}: RevocationSwipeableProps) {
  const { t } = useTranslation('sentenceList', { keyPrefix: 'revocation' });
  const swipeableRef = useRef<SwipeableMethods>(null);

  // This also closes a row that the list recycles for another sentence.
  useEffect(() => {
    if (!isOpen) return;
    const swipeable = swipeableRef.current;
    return () => swipeable?.reset();
  }, [isOpen]);

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      onSwipeableOpenStartDrag={onOpen}
      onSwipeableClose={onClose}
      renderRightActions={() => (
        <View className="w-28">
          {isOpen && (
            <Pressable
              isFlexible
              label={t('label')}
              className="grow items-center justify-center gap-0.5 bg-success px-1"
              onPress={onRevoke}
            >
              <Icon name="rotate-ccw" size={18} color="background" />
              <Text
                variant="smallStrong"
                color="background"
                maxFontSizeMultiplier={1.4}
                className="text-center"
              >
                {t('label')}
              </Text>
            </Pressable>
          )}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}
