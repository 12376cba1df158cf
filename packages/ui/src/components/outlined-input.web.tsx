import { TextInput } from 'react-native';

import { scaleTextStyle } from '../theme/font-scale';
import { colors, fonts } from '../tokens';
import type { OutlinedInputProps } from './outlined-input';

/** Paper's input asks for the native animation driver, which logs a warning in a browser. */
export function OutlinedInput({ isInvalid, contentStyle, ...props }: OutlinedInputProps) {
  return (
    <TextInput
      aria-invalid={isInvalid}
      className={`h-button rounded-full border bg-card -outline-offset-1 ${isInvalid ? 'border-danger outline-danger' : 'border-selected'}`}
      style={scaleTextStyle(
        [{ color: colors.foreground, fontFamily: fonts.regular, fontSize: 16 }, contentStyle],
        props.maxFontSizeMultiplier ?? Infinity,
      )}
      {...props}
    />
  );
}
