import type { TextInputProps, TextStyle } from 'react-native';
import { TextInput } from 'react-native-paper';

import { colors, sizes } from '../tokens';

export interface OutlinedInputProps extends Omit<
  TextInputProps,
  'style' | 'selectionColor' | 'cursorColor'
> {
  isInvalid: boolean;
  contentStyle: TextStyle;
}

export function OutlinedInput({ isInvalid, ...props }: OutlinedInputProps) {
  return (
    <TextInput
      mode="outlined"
      error={isInvalid}
      style={{ height: sizes.button, backgroundColor: colors.card }}
      outlineStyle={{ borderRadius: sizes.button / 2, borderWidth: 1 }}
      {...props}
    />
  );
}
