import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

const DEFAULT_FONT_SIZE = 16;

/** The browser's font size setting. React Native for Web ignores it. */
const FONT_SCALE = Math.max(
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE,
  1,
);

export function useFontScale(): number {
  return FONT_SCALE;
}

export function scaleTextStyle(
  style: StyleProp<TextStyle>,
  maxScale: number,
): StyleProp<TextStyle> {
  const scale = Math.min(FONT_SCALE, maxScale);
  if (scale === 1) return style;

  const { fontSize = DEFAULT_FONT_SIZE, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [style, { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
