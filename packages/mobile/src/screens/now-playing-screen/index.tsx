import {
  MAX_BAR_FONT_SCALE,
  Screen,
  sizes,
  Text,
  useHasLargeText,
  useIsShort,
  useIsWide,
} from '@regnal/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ReignHeader } from '../../components/reign-header';
import { SnackbarInset } from '../../components/snackbar-inset';
import { useClient } from '../../hooks/use-client';
import { useSnackbarStore } from '../../stores/snackbar-store';
import { ArtworkBackdrop } from './artwork-backdrop';
import { FittedArtwork } from './fitted-artwork';
import { HelpSheet } from './help-sheet';
import { PlayerControls } from './player-controls';
import { PlayerNotice } from './player-notice';
import { ShortcutLegend } from './shortcut-legend';

const MIN_ARTWORK_SIZE = 140;
const SHORT_WINDOW_MIN_ARTWORK_SIZE = 72;
const COMPACT_MAX_WIDTH = 520;
const WIDE_MAX_WIDTH = 1120;

interface LayoutProps {
  onOpenHelp(): void;
}

export function NowPlayingScreen() {
  const isWide = useIsWide();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const Layout = isWide ? WideLayout : CompactLayout;

  return (
    <Screen
      backdrop={<ArtworkBackdrop />}
      hasBottomInset={false}
      maxWidth={isWide ? WIDE_MAX_WIDTH : COMPACT_MAX_WIDTH}
    >
      <Layout onOpenHelp={() => setIsHelpVisible(true)} />
      {isHelpVisible && <HelpSheet onClose={() => setIsHelpVisible(false)} />}
    </Screen>
  );
}

/** Hidden while a snackbar is visible, because the snackbar would cover part of it. */
function LongPressHint() {
  const { t } = useTranslation('nowPlaying');
  const hasSnackbar = useSnackbarStore((state) => state.snackbar !== null);

  return (
    <Text
      variant="caption"
      color="mutedForeground"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      className="text-center"
      style={{ opacity: hasSnackbar ? 0 : 1 }}
    >
      {t('longPressHint')}
    </Text>
  );
}

function CompactLayout({ onOpenHelp }: LayoutProps) {
  const { clientType } = useClient();
  const isShort = useIsShort();
  const hasLargeText = useHasLargeText();
  const notice = <PlayerNotice onOpenHelp={onOpenHelp} />;
  const minArtworkSize = isShort ? SHORT_WINDOW_MIN_ARTWORK_SIZE : MIN_ARTWORK_SIZE;
  const columnWidth = Math.min(useWindowDimensions().width, COMPACT_MAX_WIDTH) - 2 * sizes.gutter;

  return (
    <>
      <ReignHeader />
      <View className={`-mb-screen-bottom grow ${isShort ? 'gap-2 pt-3' : 'gap-4 pt-5'}`}>
        <View className={`grow justify-center ${isShort ? 'gap-2' : 'gap-3'}`}>
          <FittedArtwork
            style={{ flexGrow: 1, minHeight: minArtworkSize, maxHeight: columnWidth }}
          />
          {clientType === 'phone' && <LongPressHint />}
        </View>
        <SnackbarInset className={isShort ? 'gap-2 pb-2' : 'gap-4 pb-7'}>
          {!hasLargeText && notice}
          <PlayerControls onOpenHelp={onOpenHelp} />
          {/* A notice this tall would push Play out of view. */}
          {hasLargeText && notice}
        </SnackbarInset>
      </View>
    </>
  );
}

function WideLayout({ onOpenHelp }: LayoutProps) {
  const { clientType } = useClient();

  return (
    <>
      <View className="grow flex-row items-center gap-[6%] px-[3%] py-6">
        <FittedArtwork style={{ flex: 11, alignSelf: 'stretch' }} />
        <View className="min-w-72 flex-[10] gap-8">
          <View className="gap-4">
            <ReignHeader />
            <PlayerNotice onOpenHelp={onOpenHelp} />
          </View>
          <PlayerControls onOpenHelp={onOpenHelp} />
        </View>
      </View>
      {clientType === 'web' && (
        <SnackbarInset bottomMargin={sizes.screenBottom}>
          <ShortcutLegend />
        </SnackbarInset>
      )}
    </>
  );
}
