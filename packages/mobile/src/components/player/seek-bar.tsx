import { formatDuration, MAX_BAR_FONT_SCALE, Text } from '@regnal/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useClient } from '../../hooks/use-client';
import { usePlayerCommands } from '../../hooks/use-player-commands';
import { SeekSlider } from './seek-slider';

/** With `SongProgressLine`, the only component that renders as playback time passes. */
export function SeekBar({ isInline = false }: { isInline?: boolean }) {
  const { t } = useTranslation('player');
  const { playback } = useClient();
  const { seekTo } = usePlayerCommands();
  const durationMs = useStore(playback.store, (state) => state.song?.durationMs ?? 0);
  const playerOffsetMs = useStore(playback.progressStore, (state) => state.offsetMs);
  const [dragOffsetMs, setDragOffsetMs] = useState<number | null>(null);

  const offsetMs = Math.min(dragOffsetMs ?? playerOffsetMs, durationMs);
  const elapsed = formatDuration(offsetMs);
  const elapsedLabel = <TimeLabel text={elapsed} />;
  const remainingLabel = <TimeLabel text={`-${formatDuration(durationMs - offsetMs)}`} />;
  const slider = (
    <SeekSlider
      label={t('seek')}
      valueText={t('seekValue', { elapsed, duration: formatDuration(durationMs) })}
      valueMs={offsetMs}
      durationMs={durationMs}
      onDrag={setDragOffsetMs}
      onRelease={(releasedOffsetMs) => {
        seekTo(Math.round(releasedOffsetMs));
        setDragOffsetMs(null);
      }}
    />
  );

  return isInline ? (
    <View className="flex-row items-center gap-3">
      {elapsedLabel}
      <View className="flex-1">{slider}</View>
      {remainingLabel}
    </View>
  ) : (
    <View>
      {slider}
      <View className="pointer-events-none -mt-3 flex-row justify-between">
        {elapsedLabel}
        {remainingLabel}
      </View>
    </View>
  );
}

function TimeLabel({ text }: { text: string }) {
  return (
    <Text
      aria-hidden
      variant="caption"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      color="mutedForeground"
      isTabular
    >
      {text}
    </Text>
  );
}
