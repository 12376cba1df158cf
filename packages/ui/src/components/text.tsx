import type { Ref } from 'react';
import {
  type HostInstance,
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { scaleTextStyle } from '../theme/font-scale';
import { type ColorName, colors, fonts } from '../tokens';

interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

function createStyle(fontFamily: string, fontSize: number, lineHeight: number): FontStyle {
  return { fontFamily, fontSize, lineHeight };
}

const variants = StyleSheet.create({
  display: { ...createStyle(fonts.heading, 40, 46), letterSpacing: -0.8 },
  title: { ...createStyle(fonts.heading, 30, 36), letterSpacing: -0.6 },
  heading: { ...createStyle(fonts.heading, 22, 28), letterSpacing: -0.3 },
  subheading: createStyle(fonts.heading, 17, 22),
  songTitle: createStyle(fonts.semibold, 23, 29),
  counter: createStyle(fonts.semibold, 56, 64),
  stat: createStyle(fonts.semibold, 27, 34),
  body: createStyle(fonts.regular, 16, 23),
  bodyMedium: createStyle(fonts.medium, 16, 21),
  bodyStrong: createStyle(fonts.semibold, 16, 21),
  small: createStyle(fonts.regular, 14, 19),
  smallStrong: createStyle(fonts.semibold, 14, 19),
  caption: createStyle(fonts.regular, 13, 17),
  tabLabel: createStyle(fonts.medium, 11, 14),
  sectionLabel: {
    ...createStyle(fonts.semibold, 12, 16),
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof variants;

/** Text that is already large grows less, so that its words still fit the narrowest phone. */
function getMaxScale(variant: TextVariant): number {
  const { fontSize } = variants[variant];
  if (fontSize >= 27) return 1.4;
  return fontSize >= 22 ? 1.6 : 2;
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives all digits one width, so that a changing number does not shift. */
  isTabular?: boolean;
  className?: string;
  ref?: Ref<HostInstance>;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  isTabular = false,
  style,
  ...props
}: TextProps) {
  const maxScale = props.maxFontSizeMultiplier ?? getMaxScale(variant);
  const colorStyle: TextStyle = {
    color: colors[color],
    fontVariant: isTabular ? ['lining-nums', 'tabular-nums'] : ['lining-nums'],
  };

  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={maxScale}
      style={scaleTextStyle(
        [variants[variant], colorStyle, style],
        props.allowFontScaling === false ? 1 : maxScale,
      )}
    />
  );
}

export function SectionHeading(props: TextProps) {
  return (
    <Text role="heading" aria-level={2} variant="sectionLabel" color="mutedForeground" {...props} />
  );
}
