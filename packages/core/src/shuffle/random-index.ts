import type { RandomByteSource } from '../ports';

/** expo-crypto's `getRandomBytes` throws above this size. */
const BUFFER_BYTE_COUNT = 1_024;
const DRAW_BYTE_COUNT = 4;
const DRAW_RANGE = 2 ** 32;

/** Returns a function that draws an integer uniformly from 0 to `count - 1`. */
export function createIndexGenerator(getRandomBytes: RandomByteSource): (count: number) => number {
  let draws = new Uint32Array(0);
  let drawIndex = 0;

  return (count) => {
    // Draws at or above the largest multiple of `count` would favor the low indexes.
    const drawLimit = DRAW_RANGE - (DRAW_RANGE % count);
    let draw: number;
    do {
      if (drawIndex === draws.length) {
        draws = new Uint32Array(BUFFER_BYTE_COUNT / DRAW_BYTE_COUNT);
        new Uint8Array(draws.buffer).set(getRandomBytes(BUFFER_BYTE_COUNT));
        drawIndex = 0;
      }
      draw = draws[drawIndex++] as number;
    } while (draw >= drawLimit);
    return draw % count;
  };
}
