import type { RandomByteSource } from '@regnal/core';

const MAX_BYTE_COUNT = 1_024;

/** The Mulberry32 generator: repeatable, and not for cryptographic use. */
export class SeededRandom {
  constructor(private state: number) {}

  /** Returns a number in [0, 1). */
  getFraction(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let value = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    value ^= value + Math.imul(value ^ (value >>> 7), value | 61);
    return ((value ^ (value >>> 14)) >>> 0) / 2 ** 32;
  }

  /** Returns true with `probability`. */
  getBoolean(probability: number): boolean {
    return this.getFraction() < probability;
  }

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  pickItem<T>(items: ArrayLike<T>): T {
    return items[this.getInteger(0, items.length - 1)] as T;
  }

  getString(alphabet: string, length: number): string {
    return Array.from({ length }, () => this.pickItem(alphabet)).join('');
  }
}

/** Returns a repeatable byte source with expo-crypto's limit on `byteCount`. */
export function createSeededRandomBytes(seed: number): RandomByteSource {
  const random = new SeededRandom(seed);
  return (byteCount) => {
    if (byteCount > MAX_BYTE_COUNT) {
      throw new RangeError(`byteCount must be at most ${MAX_BYTE_COUNT}, got ${byteCount}`);
    }
    return Uint8Array.from({ length: byteCount }, () => random.getInteger(0, 255));
  };
}
