import { View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { colors, sizes } from '../tokens';
import { Icon, type IconName } from './icon';
import { ErrorText } from './notice';

interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'theme'> {
  /** The accessible name, and the default placeholder. */
  label: string;
  icon?: IconName;
  error?: string | null;
}

export function TextField({ label, icon, error, ...props }: TextFieldProps) {
  return (
    <View className="gap-2">
      <View>
        <TextInput
          mode="outlined"
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholder={label}
          placeholderTextColor={colors.mutedForeground}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          error={Boolean(error)}
          style={{ height: sizes.button, backgroundColor: colors.card }}
          outlineStyle={{ borderRadius: sizes.button / 2, borderWidth: 1 }}
          contentStyle={{ paddingLeft: icon ? 48 : 20, paddingRight: 20 }}
          {...props}
        />
        {icon && (
          <View className="pointer-events-none absolute bottom-0 left-5 top-0 justify-center">
            <Icon name={icon} size={18} color="mutedForeground" />
          </View>
        )}
      </View>
      {error ? <ErrorText className="px-5">{error}</ErrorText> : null}
    </View>
  );
}
