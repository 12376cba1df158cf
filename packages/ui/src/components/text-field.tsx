import { View } from 'react-native';

import { useHasLargeText } from '../hooks/use-has-large-text';
import { colors } from '../tokens';
import { ErrorText } from './error-text';
import { Icon, type IconName } from './icon';
import { OutlinedInput, type OutlinedInputProps } from './outlined-input';

interface TextFieldProps extends Omit<OutlinedInputProps, 'isInvalid' | 'contentStyle'> {
  /** The accessible name, and the default placeholder. */
  label: string;
  icon?: IconName;
  error?: string | null;
}

export function TextField({ label, icon, error, ...props }: TextFieldProps) {
  const hasLargeText = useHasLargeText();

  return (
    <View className="gap-2">
      <View>
        <OutlinedInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.mutedForeground}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          isInvalid={Boolean(error)}
          contentStyle={{ paddingLeft: icon ? 48 : 20, paddingRight: 20 }}
          {...props}
        />
        {icon && (
          <View className="pointer-events-none absolute bottom-0 left-5 top-0 justify-center">
            <Icon name={icon} size={18} color="mutedForeground" />
          </View>
        )}
      </View>
      {error ? <ErrorText className={hasLargeText ? '' : 'px-5'}>{error}</ErrorText> : null}
    </View>
  );
}
