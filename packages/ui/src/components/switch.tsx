import { Platform, View } from 'react-native';
import { Switch as PaperSwitch } from 'react-native-paper';

import { colors } from '../tokens';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A browser draws a thin track, so the wrapper supplies the full-height one there. */
const BROWSER_PROPS = {
  activeThumbColor: colors.primary,
  activeTrackColor: colors.accent,
  style: { width: 48, height: 26 },
};

export function Switch({ label, value, onChange }: SwitchProps) {
  return (
    <View className={`web:rounded-full web:p-[3px] ${value ? 'web:bg-accent' : 'web:bg-selected'}`}>
      <PaperSwitch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        thumbColor={colors.primary}
        trackColor={{ false: colors.selected, true: colors.accent }}
        {...Platform.select({ web: BROWSER_PROPS })}
      />
    </View>
  );
}
