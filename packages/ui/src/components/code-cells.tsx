import { View } from 'react-native';

import { Text } from './text';

interface CodeCellsProps {
  code: string;
  /** The accessible name. Spell out the code in it, so that it is not read as a word. */
  label: string;
  isMuted?: boolean;
}

export function CodeCells({ code, label, isMuted = false }: CodeCellsProps) {
  return (
    <View accessible role="img" aria-label={label} className="flex-row justify-center gap-2">
      {[...code].map((character, index) => (
        <View
          key={index}
          className="h-17 max-w-13 flex-1 items-center justify-center rounded-md border border-selected bg-overlay"
        >
          <Text
            variant="stat"
            color={isMuted ? 'mutedForeground' : 'primary'}
            allowFontScaling={false}
            style={{ fontSize: 32, lineHeight: 40 }}
          >
            {character}
          </Text>
        </View>
      ))}
    </View>
  );
}
