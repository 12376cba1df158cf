import { colors, radii, sizes, WIDE_BREAKPOINT } from './tokens';

const GRID_UNIT = 4;
const GRID_STEPS = [0.5, 1.5, 2.5, 3.5, ...Array.from({ length: 97 }, (_, step) => step)];

function mapTokens<T>(
  tokens: Record<string, T>,
  format: (value: T) => string,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [
      name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
      format(value),
    ]),
  );
}

const formatPixels = (value: number): string => `${value}px`;
const grid = Object.fromEntries(GRID_STEPS.map((step) => [step, step * GRID_UNIT]));

/** Lengths are in pixels, because NativeWind's rem is 14 on a phone and 16 in a browser. */
export const tailwindPreset = {
  // NativeWind's web runtime throws at start-up with the default, `media`.
  darkMode: 'class',
  future: { hoverOnlyWhenSupported: true },
  theme: {
    colors: mapTokens(colors, String),
    spacing: mapTokens({ ...grid, ...sizes, px: 1 }, formatPixels),
    borderRadius: mapTokens({ ...radii, none: 0 }, formatPixels),
    screens: { wide: formatPixels(WIDE_BREAKPOINT) },
  },
};
