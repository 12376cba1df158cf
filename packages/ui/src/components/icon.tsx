import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type ColorName, colors } from '../tokens';

/** Feather has outlines only. These paths use its 24-point box. */
const SOLID_PATHS = {
  'play-solid': 'M7.5 4.5v15l12-7.5Z',
  'pause-solid': 'M6.5 4.5h3v15h-3ZM14.5 4.5h3v15h-3Z',
  'skip-solid': 'M5 4.5v15l10-7.5ZM19 5v14',
  'heart-solid': 'M12 20.5 4 12.4a5 5 0 0 1 7.1-7.1l.9.9.9-.9a5 5 0 0 1 7.1 7.1Z',
};

type SolidIconName = keyof typeof SOLID_PATHS;
export type IconName = keyof typeof Feather.glyphMap | SolidIconName;

function isSolid(name: IconName): name is SolidIconName {
  return name in SOLID_PATHS;
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from assistive technology: the enclosing control has the label. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps) {
  return (
    <View aria-hidden>
      {isSolid(name) ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={SOLID_PATHS[name]}
            fill={colors[color]}
            stroke={colors[color]}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Feather name={name} size={size} color={colors[color]} />
      )}
    </View>
  );
}
