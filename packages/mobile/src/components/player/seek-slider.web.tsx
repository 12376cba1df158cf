import { ProgressBar } from '@regnal/ui';
import type { KeyboardEvent } from 'react';
import { View } from 'react-native';

import type { SeekSliderProps } from './seek-slider';

const KEY_STEPS_MS: Record<string, number> = {
  ArrowLeft: -5_000,
  ArrowDown: -5_000,
  ArrowRight: 5_000,
  ArrowUp: 5_000,
  PageDown: -30_000,
  PageUp: 30_000,
  Home: -Infinity,
  End: Infinity,
};

/** A transparent range input over the drawn bar gives the browser's own pointer handling. */
export function SeekSlider({
  label,
  valueText,
  valueMs,
  durationMs,
  onDrag,
  onRelease,
}: SeekSliderProps) {
  function handleKeyDown(event: KeyboardEvent) {
    const stepMs = KEY_STEPS_MS[event.key];
    if (stepMs === undefined) return;
    event.preventDefault();
    onRelease(Math.min(Math.max(valueMs + stepMs, 0), durationMs));
  }

  return (
    <View className="group h-touch-target justify-center">
      <View className="rounded-full outline-2 outline-offset-4 outline-accent group-has-[:focus-visible]:outline">
        <ProgressBar fraction={valueMs / durationMs} color="primary" />
        <View
          className="absolute -top-1 -ml-1.5 size-3 rounded-full bg-primary opacity-0 group-hover:opacity-100"
          style={{ left: `${(100 * valueMs) / durationMs || 0}%` }}
        />
      </View>
      <input
        type="range"
        aria-label={label}
        aria-valuetext={valueText}
        disabled={durationMs === 0}
        max={durationMs}
        value={valueMs}
        className="absolute -inset-x-2 inset-y-0 h-full cursor-pointer opacity-0"
        onChange={(event) => onDrag(event.currentTarget.valueAsNumber)}
        onPointerUp={(event) => onRelease(event.currentTarget.valueAsNumber)}
        onKeyDown={handleKeyDown}
      />
    </View>
  );
}
