/** The only color literals in the apps. The NativeWind preset and the Paper theme read them. */
export const colors = {
  background: '#050505',
  navigationBar: '#0a0a0a',
  card: '#111111',
  overlay: '#191919',
  divider: '#1e1e1e',
  selected: '#262626',
  foreground: '#ededed',
  mutedForeground: '#a0a0a0',
  primary: '#ffffff',
  accent: '#e3be6a',
  accentSurface: '#3a2b0c',
  accentBorder: '#4d3d16',
  danger: '#ff6b5e',
  dangerScrim: '#1c0503c7',
  success: '#7fd6a4',
  scrim: '#000000a8',
  deepScrim: '#050505d1',
  shadow: '#00000080',
  /** Translucent fills for content that lies over artwork or a gradient. */
  glass: '#ffffff12',
  track: '#ffffff26',
  transparent: '#00000000',
} as const;

export type ColorName = keyof typeof colors;

/** Gradient start, gradient end, highlight, middle ground and foreground of drawn artwork. */
export const artworkPalettes = [
  ['#f08a4b', '#6d1a4b', '#ffd9a0', '#7c1f49', '#1d1135'],
  ['#2bb3a8', '#07324a', '#d9fff6', '#0d5563', '#06222f'],
  ['#f0718c', '#7a0a2c', '#ffe3e8', '#8f1236', '#35060f'],
  ['#b3adff', '#3d2fa8', '#fff1c9', '#5345c9', '#150a3d'],
  ['#86bfe0', '#1b4468', '#f7a72f', '#2f5f85', '#0b1c2c'],
  ['#8fd3ac', '#1c5a43', '#ffffff', '#2b7053', '#08211a'],
  ['#edbb62', '#a2531b', '#fff6d8', '#7d4a16', '#26351b'],
] as const;

export const fonts = {
  heading: 'Syne_700Bold',
  wordmark: 'Syne_800ExtraBold',
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
} as const;

export const radii = { sm: 6, md: 12, card: 16, sheet: 24, full: 9999 } as const;

export const sizes = {
  gutter: 24,
  /** The padding below a screen's content and its footer. */
  screenBottom: 16,
  touchTarget: 44,
  button: 52,
  row: 68,
  rowArtwork: 48,
  playButton: 72,
  /** The widest that a column of text and controls grows. */
  form: 440,
  content: 840,
} as const;

/** From this window width, navigation is a sidebar and a sheet is a centered dialog. */
export const WIDE_BREAKPOINT = 768;

/** Below this window width, headings and charts shrink. */
export const NARROW_BREAKPOINT = 360;

/** Below this window height, screens shrink their decoration to keep the main action in view. */
export const SHORT_BREAKPOINT = 700;

/** The most that text grows in a bar that stays on screen, so that the content keeps its room. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const durations = {
  press: 100,
  fade: 240,
  crossFade: 600,
  entrance: 900,
  pulse: 900,
  snackbar: 4_000,
} as const;
