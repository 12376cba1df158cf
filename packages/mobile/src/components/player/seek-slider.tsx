import Slider from '@react-native-community/slider';
import { colors, sizes } from '@regnal/ui';

export interface SeekSliderProps {
  label: string;
  valueText: string;
  valueMs: number;
  durationMs: number;
  onDrag(offsetMs: number): void;
  onRelease(offsetMs: number): void;
}

export function SeekSlider({
  label,
  valueText,
  valueMs,
  durationMs,
  onDrag,
  onRelease,
}: SeekSliderProps) {
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      tapToSeek
      disabled={durationMs === 0}
      value={valueMs}
      maximumValue={durationMs}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.primary}
      thumbSize={12}
      style={{ height: sizes.touchTarget }}
      onValueChange={onDrag}
      onSlidingComplete={onRelease}
    />
  );
}
