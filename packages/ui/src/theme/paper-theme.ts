import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { colors, fonts } from '../tokens';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.background,
    background: colors.background,
    onBackground: colors.foreground,
    surface: colors.card,
    onSurface: colors.foreground,
    surfaceVariant: colors.overlay,
    onSurfaceVariant: colors.mutedForeground,
    outline: colors.selected,
    outlineVariant: colors.divider,
    error: colors.danger,
    backdrop: colors.scrim,
    inverseSurface: colors.selected,
    inverseOnSurface: colors.foreground,
    inversePrimary: colors.accent,
  },
};
