/** FNV-1a: a 32-bit hash of `text`. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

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
