import type { RandomByteSource } from '@regnal/core';

const MAX_BYTE_COUNT = 1_024;

/** Returns a repeatable byte source (SplitMix32) with expo-crypto's limit on `byteCount`. */
export function createSeededRandomBytes(seed: number): RandomByteSource {
  let state = seed | 0;

  function generateByte(): number {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return (mixed ^ (mixed >>> 15)) >>> 24;
  }

  return (byteCount) => {
    if (byteCount > MAX_BYTE_COUNT) {
      throw new RangeError(`byteCount must be at most ${MAX_BYTE_COUNT}, got ${byteCount}`);
    }
    return Uint8Array.from({ length: byteCount }, generateByte);
  };
}
