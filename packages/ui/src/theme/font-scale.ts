import { type StyleProp, type TextStyle, useWindowDimensions } from 'react-native';

/** Returns the system's text size as a multiple of the default. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** Returns `style` unchanged, because a phone applies the text size itself. */
export function scaleTextStyle(
  style: StyleProp<TextStyle>,
  _maxScale: number,
): StyleProp<TextStyle> {
  return style;
}
