import { SeededRandom } from '../fakes/seeded-random';

/** From darkest to lightest. */
type Palette = readonly [string, string, string, string, string];

const PALETTES: Palette[] = [
  ['#1f1235', '#7a1f4b', '#c4504f', '#f08a4b', '#ffd9a0'],
  ['#04202c', '#0b4f5c', '#1b8a8f', '#6fd0bd', '#f2f7d9'],
  ['#0d1030', '#2b2f77', '#6a4fc2', '#d68ad8', '#ffe3ee'],
  ['#14210f', '#2f5230', '#6b8f3e', '#d1c15a', '#fbf3cf'],
  ['#240b0b', '#7c1d1d', '#d2402f', '#f5a25d', '#fdf0d5'],
  ['#081a33', '#174a7c', '#3e8ed0', '#f2b5a0', '#fff1e0'],
  ['#21140c', '#5c3a21', '#b0702f', '#e9b44c', '#fcefc7'],
  ['#1d0b24', '#5b1865', '#d02f7c', '#ff8fa3', '#ffe9c9'],
  ['#11161c', '#2e3d49', '#5f7f8c', '#e76f51', '#f4ede1'],
  ['#062a26', '#11604f', '#e0634b', '#f4b860', '#fff4dc'],
];

/** Draws in a 100 × 100 box, over a gradient. */
type Drawing = (palette: Palette, random: SeededRandom) => string;

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawCircle(x: number, y: number, radius: number, fill: string, opacity = 1): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;
}

function drawWave(y: number, fill: string, random: SeededRandom): string {
  const height = random.getInteger(8, 16) * random.pickItem([-1, 1]);
  const curve = `Q25 ${y - height} 50 ${y}T100 ${y - random.getInteger(0, 6)}`;
  return `<path d="M0 ${y}${curve}V100H0Z" fill="${fill}"/>`;
}

function drawRidge(y: number, fill: string, random: SeededRandom): string {
  const peaks = repeatShape(7, (index) => {
    const x = index * 20 - 10 + random.getInteger(-5, 5);
    return `L${x} ${y - (index % 2) * random.getInteger(10, 22)}`;
  });
  return `<path d="M-15 100${peaks}V100Z" fill="${fill}"/>`;
}

const drawSunset: Drawing = ([darkest, dark, , , lightest], random) =>
  drawCircle(random.getInteger(35, 65), random.getInteger(44, 54), 21, lightest) +
  drawWave(63, dark, random) +
  drawWave(79, darkest, random);

const drawMountains: Drawing = ([darkest, dark, middle, , lightest], random) =>
  drawCircle(random.getInteger(22, 78), 26, random.getInteger(8, 12), lightest) +
  drawRidge(62, middle, random) +
  drawRidge(78, dark, random) +
  drawRidge(94, darkest, random);

const drawRings: Drawing = (palette, random) => {
  const [x, y] = [random.getInteger(35, 65), random.getInteger(35, 65)];
  return palette.map((color, index) => drawCircle(x, y, 52 - index * 11, color)).join('');
};

const drawArches: Drawing = (palette, random) => {
  const y = random.getInteger(48, 60);
  const arches = palette.map((color, index) => {
    const radius = 40 - index * 8;
    const outline = `M${50 - radius} 100V${y}a${radius} ${radius} 0 0 1 ${radius * 2} 0V100Z`;
    return `<path d="${outline}" fill="${color}"/>`;
  });
  return arches.join('');
};

const drawTiles: Drawing = (palette, random) =>
  repeatShape(16, (index) => {
    const [x, y] = [(index % 4) * 25, Math.floor(index / 4) * 25];
    const rotation = `rotate(${random.getInteger(0, 3) * 90} ${x + 12.5} ${y + 12.5})`;
    const fill = random.pickItem(palette);
    return `<path d="M${x} ${y}h25a25 25 0 0 1-25 25Z" fill="${fill}" transform="${rotation}"/>`;
  });

const drawBars: Drawing = ([darkest, , middle, light, lightest], random) =>
  `<rect width="100" height="100" fill="${darkest}" opacity="0.85"/>` +
  repeatShape(9, (index) => {
    const height = random.getInteger(14, 70 - Math.abs(index - 4) * 9);
    const box = `x="${11.5 + index * 9}" y="${50 - height / 2}" width="5" height="${height}"`;
    return `<rect ${box} rx="2.5" fill="${random.pickItem([middle, light, lightest])}"/>`;
  });

const drawEclipse: Drawing = ([darkest, , , , lightest], random) =>
  repeatShape(24, () =>
    drawCircle(random.getInteger(2, 98), random.getInteger(2, 98), 0.4, lightest, 0.8),
  ) +
  drawCircle(50, 50, 38, lightest, 0.12) +
  drawCircle(50, 50, 29, lightest) +
  drawCircle(50 + random.pickItem([-8, 8]), random.getInteger(42, 47), 26, darkest);

const drawSea: Drawing = ([darkest, , , light, lightest], random) => {
  const x = random.getInteger(36, 64);
  const reflection = repeatShape(6, (index) => {
    const width = 36 - index * 5 + random.getInteger(-3, 3);
    const box = `x="${x - width / 2}" y="${64 + index * 5}" width="${width}" height="1.6"`;
    return `<rect ${box} rx="0.8" fill="${light}"/>`;
  });
  const water = `<rect y="60" width="100" height="40" fill="${darkest}"/>`;
  return drawCircle(x, 54, 22, lightest) + water + reflection;
};

const DRAWINGS = [
  drawSunset,
  drawMountains,
  drawRings,
  drawArches,
  drawTiles,
  drawBars,
  drawEclipse,
  drawSea,
];

/** Returns an album cover as an SVG document, `size` pixels wide and high. */
export function drawArtwork(seed: number, size: number): string {
  const random = new SeededRandom(seed);
  const palette = random.pickItem(PALETTES);
  const [, dark, , light] = palette;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">` +
    '<defs><linearGradient id="background" x1="0.7" y1="0" x2="0.4" y2="0.8">' +
    `<stop offset="0" stop-color="${light}"/><stop offset="1" stop-color="${dark}"/>` +
    '</linearGradient></defs><rect width="100" height="100" fill="url(#background)"/>' +
    `${random.pickItem(DRAWINGS)(palette, random)}</svg>`
  );
}
