import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { type ColorName, colors, fonts } from '../tokens';
import { Text } from './text';

export function LogoIcon({ size = 24, color = 'accent' }: { size?: number; color?: ColorName }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path
          d="M3 12 14 21 24 5 34 21 45 12 41 37H7ZM20.5 21.5V32.5L30 27Z"
          fillRule="evenodd"
          fill={colors[color]}
        />
        <Rect x={7} y={40} width={34} height={4} rx={2} fill={colors[color]} />
      </Svg>
    </View>
  );
}

export function Wordmark({ size = 19, hasIcon = true }: { size?: number; hasIcon?: boolean }) {
  return (
    <View className="flex-row items-center gap-2.5">
      {hasIcon && <LogoIcon size={size * 1.4} />}
      <Text
        allowFontScaling={false}
        color="primary"
        style={{
          fontFamily: fonts.wordmark,
          fontSize: size,
          lineHeight: size * 1.3,
          letterSpacing: size * 0.06,
          textTransform: 'uppercase',
        }}
      >
        Regnal
      </Text>
    </View>
  );
}
