import { Snackbar as PaperSnackbar } from 'react-native-paper';

import { useAnnouncement } from '../hooks/use-announcement';
import { colors, durations, radii, sizes } from '../tokens';
import { Text } from './text';

export interface SnackbarProps {
  message: string;
  maxLineCount: number;
  /** The distance in points from the bottom of the parent view. */
  bottom: number;
  onDismiss(): void;
}

/** Lets touches through to what it covers. */
export function Snackbar({ message, maxLineCount, bottom, onDismiss }: SnackbarProps) {
  useAnnouncement(message);

  return (
    <PaperSnackbar
      visible
      duration={durations.snackbar}
      onDismiss={onDismiss}
      wrapperStyle={{ bottom, paddingBottom: 0, alignItems: 'center', pointerEvents: 'none' }}
      style={{
        maxWidth: sizes.form,
        marginHorizontal: sizes.gutter,
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: colors.glass,
      }}
    >
      <Text variant="small" numberOfLines={maxLineCount} maxFontSizeMultiplier={1.4}>
        {message}
      </Text>
    </PaperSnackbar>
  );
}
