export const webViewPlayer = {
  title: 'Apple Music',
} as const;
